import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { afterAll, afterEach, describe, expect, it, vi } from "vitest";
import { z } from "zod";
import { connectModel } from "../../src/model/connect";
import { ModelError } from "../../src/model/language-model";
import { testSettings } from "../support/settings";

let respond;
let received;
const server = createServer(async (request, response) => {
  received = { url: request.url, headers: request.headers, body: await json(request), response };
  respond(response);
}).listen(0, "127.0.0.1");
await once(server, "listening");
afterAll(() => server.close().closeAllConnections());
afterEach(() => vi.unstubAllEnvs());

const logger = { debug() {}, warn: vi.fn() };
const MODEL_URL = `http://127.0.0.1:${server.address().port}/v1`;
const modelWith = (settings = {}) =>
  connectModel({ settings: testSettings({ MODEL_URL, ...settings }), logger });
const prompt = { instructions: "Fixed text.", input: "A question of some length.", maxTokens: 50 };
const open = new AbortController().signal;

const event = (data) => `data: ${JSON.stringify(data)}\n\n`;
const chunk = (content, finish_reason = null, more = {}) =>
  event({ choices: [{ delta: { content, ...more }, finish_reason }] });
const DONE = "data: [DONE]\n\n";
const FAULT = event({ error: { message: "out of memory" } });

async function prose(reply, settings) {
  respond = typeof reply === "string" ? (response) => response.end(reply) : reply;
  const parts = [];
  for await (const part of modelWith(settings).prose(prompt, open)) parts.push(part);
  return parts;
}

function check(content, finish_reason = "stop") {
  respond = (response) =>
    response
      .setHeader("Content-Type", "application/json")
      .end(JSON.stringify({ choices: [{ message: { content }, finish_reason }] }));
  const schema = z.object({ supported: z.array(z.boolean()).length(2) });
  return modelWith().json({ ...prompt, schemaName: "support_check", schema }, open);
}

describe("streamed prose", () => {
  it.each([
    [
      "llama.cpp",
      `${chunk(null)}:\n\n${chunk("Sí")}${chunk(undefined, "stop")}${event({ choices: [] })}`,
    ],
    ["Ollama", chunk("", null, { reasoning: "Hm" }) + chunk("Sí") + chunk("", "stop")],
    ["vLLM", chunk(null, null, { reasoning_content: "Hm" }) + chunk("Sí", "stop")],
  ])("is read as %s sends it, without its reasoning", async (_, stream) => {
    expect(await prose(stream + DONE)).toEqual([{ text: "Sí" }, { finish: "stop" }]);
  });

  it("survives a character split between reads, and tells of the token limit", async () => {
    const parts = await prose(async (response) => {
      for (const byte of Buffer.from(chunk("ñ≥", "length") + DONE)) {
        await new Promise((sent) => response.write(Uint8Array.of(byte), sent));
      }
      response.end();
    });
    expect(parts).toEqual([{ text: "ñ≥" }, { finish: "length" }]);
  });

  it.each([
    ["an error event", chunk("Sí") + FAULT],
    ["an error event before [DONE]", chunk("Sí", "stop") + FAULT + DONE],
    ["a close with no finish reason", chunk("Sí") + chunk("")],
    ["[DONE] with no finish reason", chunk("Sí") + DONE],
    ["a generation that the server gave up", chunk("Sí", "abort") + DONE],
    ["a web page", "<html>Bad gateway</html>"],
    ["a prompt too long", (response) => response.writeHead(400).end('{"error":{}}')],
    ["a broken connection", (response) => response.write(chunk("Sí"), () => response.destroy())],
    ["text without end", chunk("a".repeat(200_000), "stop") + DONE],
    ["bytes without end", `: ${"a".repeat(9000)}\n\n`.repeat(1000) + chunk("Sí", "stop")],
  ])("fails on %s", async (_, reply) => {
    await expect(prose(reply)).rejects.toThrow(ModelError);
  });

  it("sends again when the connection closes before any reply", async () => {
    const parts = await prose((response) => {
      respond = (second) => second.end(chunk("Sí", "stop"));
      response.destroy();
    });
    expect(parts).toHaveLength(2);
  });

  it("ends with the signal's reason, and hangs up so that the server stops generating", async () => {
    respond = (response) => response.write(chunk("Sí"));
    const limit = new AbortController();
    const parts = modelWith().prose(prompt, limit.signal)[Symbol.asyncIterator]();
    await parts.next();
    const closed = once(received.response, "close");
    const next = parts.next();
    limit.abort(new Error("time is up"));
    await expect(next).rejects.toBe(limit.signal.reason);
    await closed;
  });
});

describe("requests", () => {
  it("carry the fields that every server honours, with thinking off", async () => {
    await prose(chunk("Sí", "stop"), { MODEL_API_KEY: "ours" });
    expect(received).toMatchObject({
      url: "/v1/chat/completions",
      headers: { authorization: "Bearer ours" },
      body: {
        messages: [{ role: "system", content: "Fixed text." }, { role: "user" }],
        max_tokens: 50,
        temperature: 0,
        reasoning_effort: "none",
        chat_template_kwargs: { enable_thinking: false },
      },
    });
  });

  it("leave room for a model that must think", async () => {
    await prose(chunk("Sí", "stop"), { MODEL_THINKING: "low", MODEL_THINKING_TOKENS: "500" });
    expect(received.body).toMatchObject({ reasoning_effort: "low", max_tokens: 550 });
    await prose(chunk("Sí", "stop"), { MODEL_THINKING: "unset" });
    expect(JSON.stringify(received.body)).not.toMatch(/reasoning|thinking/);
  });

  it("take nothing from OPENAI_* variables", async () => {
    for (const name of ["API_KEY", "ADMIN_KEY", "ORG_ID", "PROJECT_ID"]) {
      vi.stubEnv(`OPENAI_${name}`, "ambient");
    }
    vi.stubEnv("OPENAI_BASE_URL", `${MODEL_URL}/ambient`);
    vi.stubEnv("OPENAI_CUSTOM_HEADERS", "X-Extra: ambient");
    await prose(chunk("Sí", "stop"));
    expect(JSON.stringify([received.url, received.headers])).not.toMatch(/ambient|authorization/);
  });

  it("bring a warning when the server read much less than was sent", async () => {
    await prose(chunk("Sí", "stop") + event({ choices: [], usage: { prompt_tokens: 3 } }));
    expect(logger.warn).toHaveBeenCalledOnce();
  });
});

describe("JSON replies", () => {
  it.each([
    '{"supported":[true,false]}',
    'Here it is:\n```json\n{"supported": [true, false,],}\n```',
    '<think>{"supported":[true,true]}</think>{"supported":[true,false]}',
    '{"results":[true,false]}',
    "[True, False]",
  ])("are read from %j", async (content) => {
    expect(await check(content)).toEqual({ supported: [true, false] });
    expect(received.body.response_format).toMatchObject({
      type: "json_schema",
      json_schema: {
        name: "support_check",
        schema: { properties: { supported: { minItems: 2, maxItems: 2 } } },
      },
    });
  });

  it.each([
    ['{"supported":[true]}', "stop"],
    ['{"unsupported":[true,false]}', "stop"],
    ['{"supported":[true,fal', "length"],
    ['<think>{"supported":[true,true]}', "length"],
    ['{"supported":[true,true]}', null],
    [null, "length"],
  ])("are refused as %j, finished by %s", async (content, reason) => {
    await expect(check(content, reason)).rejects.toThrow(ModelError);
  });
});

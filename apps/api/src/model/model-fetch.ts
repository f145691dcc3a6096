import { ModelError } from "./language-model";

// A streamed token costs about 250 bytes, so this is well above the largest token limit.
const MAX_REPLY_BYTES = 8_000_000;

function sizeLimit(): TransformStream<Uint8Array, Uint8Array> {
  let received = 0;
  return new TransformStream({
    transform(bytes, stream) {
      received += bytes.length;
      if (received > MAX_REPLY_BYTES) throw new ModelError("reply_too_large");
      stream.enqueue(bytes);
    },
  });
}

/** Bounds replies, and replaces the client's headers, which it fills from OPENAI_* variables. */
export function modelFetch(apiKey: string | undefined): typeof fetch {
  const headers = {
    "Content-Type": "application/json",
    ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
  };
  return async (url, request) => {
    const response = await fetch(url, { ...request, headers, redirect: "error" });
    return new Response(response.body?.pipeThrough(sizeLimit()), response);
  };
}

import { expect, it } from "vitest";
import { startTestApi } from "../support/api";

const FINGERPRINT = Array(32).fill("AB").join(":");
const { app, mails, nobody, signIn } = await startTestApi({
  OPERATOR_NAME: "Evidencia & Datos S.A.C.",
  OPERATOR_RUC: "20000000001",
  COMPLAINTS_BOOK_URL: "https://libro.example/sustento",
  PLAY_STORE_URL: "https://play.example/sustento",
  APPLE_TEAM_ID: "TEAM123456",
  ANDROID_CERT_FINGERPRINTS: ` ${FINGERPRINT.toLowerCase()} `,
});

it("tells both platforms which app opens our links", async () => {
  expect(
    (await nobody.get("/.well-known/apple-app-site-association")).body.applinks.details,
  ).toEqual([
    { appIDs: ["TEAM123456.pe.sustento.app"], components: [{ "/": "/s/*" }, { "/": "/i/*" }] },
  ]);
  expect((await nobody.get("/.well-known/assetlinks.json")).body).toMatchObject([
    { target: { package_name: "pe.sustento.app", sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

it.each(["/legal/terminos", "/legal/privacidad"])(
  "%s names the operator and leaves no blank",
  async (path) => {
    const { body } = await nobody.get(path);
    expect(body).toContain("Evidencia &amp; Datos S.A.C., RUC 20000000001");
    expect(body).toContain("contacto@sustento.example");
    expect(body).not.toMatch(/\{\{|undefined/);
  },
);

it("carries NCBI's notice and credits Europe PMC", async () => {
  expect((await nobody.get("/legal/fuentes")).body).toMatch(
    /ncbi\.nlm\.nih\.gov\/About\/disclaimer\.html.*Europe PMC/s,
  );
});

it("leads to the operator's Libro de Reclamaciones", async () => {
  expect((await nobody.get("/legal/reclamaciones")).headers.get("Location")).toBe(
    "https://libro.example/sustento",
  );
});

it("shows an invite's code however it was typed, and says when a link is cut short", async () => {
  expect((await nobody.get("/i/k7mq%204xpa")).body).toMatch(
    />K7MQ4XPA<.*sustento:\/\/i\/K7MQ4XPA.*play\.example/s,
  );
  expect(await nobody.get("/i/K7M")).toMatchObject({
    status: 404,
    body: expect.stringContaining("incompleto"),
  });
});

it.each(["/", "/s/", "/legal/otro"])(
  "tells a browser in a page that %s leads nowhere",
  async (path) => {
    const response = await app.request(path, { headers: { Accept: "text/html,*/*;q=0.8" } });
    expect(response.status).toBe(404);
    expect(await response.text()).toContain("<h1>No encontramos esta página</h1>");
  },
);

it("serves every font that its stylesheet names, and no other file", async () => {
  const fonts = [...(await nobody.get("/assets/pages.css")).body.matchAll(/url\(\.\/(.+?)\)/g)];
  expect(fonts.length).toBeGreaterThan(5);
  for (const [, path] of fonts)
    expect((await nobody.get(`/assets/${path}`)).headers.get("Content-Type")).toMatch(/^font\//);
  expect((await nobody.get("/assets/files/..%2Fpackage.json")).status).toBe(404);
});

it("deletes an account on the web only with the code mailed to it", async () => {
  const user = await signIn();
  const submit = async (fields: Record<string, string>) =>
    (
      await app.request("/eliminar-cuenta", { method: "POST", body: new URLSearchParams(fields) })
    ).text();

  expect(await submit({ email: '"><b>ana' })).toMatch(
    /Escribe un correo válido.*value="&quot;&gt;&lt;b&gt;ana"/s,
  );
  await submit({ email: ` ${user.email.toUpperCase()} ` });
  const [code] = /\d{6}/.exec(mails.at(-1).text);
  expect(
    await submit({ email: user.email, code: code === "000000" ? "000001" : "000000" }),
  ).toContain('role="alert"');
  expect((await user.get("/account")).status).toBe(200);
  expect(await submit({ email: user.email, code })).toContain("Tu cuenta fue eliminada");
  expect((await user.get("/account")).status).toBe(401);
});

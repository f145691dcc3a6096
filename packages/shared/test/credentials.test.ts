import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { emailCodeSchema, emailSchema, referralCodeSchema, validationTexts } from "../src";

const RUNS = { seed: 27, numRuns: 300 };

describe("an address", () => {
  it.each([
    "  Ana.Quispe@UNMSM.edu.pe\n",
    "Ana Quispe <ana.quispe@unmsm.edu.pe>",
    '"Quispe, María Ana" <ana.quispe@unmsm.edu.pe>;',
    "MAILTO:ana.quispe@unmsm.edu.pe?subject=Hola",
    "<mailto:ana.quispe@unmsm.edu.pe>",
    "“ana.quispe@unmsm.edu.pe”.",
    "ana.quispe @ unmsm. edu. pe",
    "\u200Bana.quispe@unmsm.edu.pe\u00A0",
  ])("is cleaned from %j", (typed) => {
    expect(emailSchema.parse(typed)).toBe("ana.quispe@unmsm.edu.pe");
  });

  it.each([
    [" ", "email_required"],
    ["ana", "email_invalid"],
    ["ana@unmsm", "email_invalid"],
    ["ana@.edu.pe", "email_invalid"],
    ["ana@gmail,com", "email_invalid"],
    ["ana quispe@unmsm.edu.pe", "email_spaces"],
    ["ana@gmail.com, ana@unmsm.edu.pe", "email_several"],
    ["ana@unmsm.edu.pe <ana@gmail.com>", "email_several"],
    ["ana@gmail.com\r\nBcc: luis@gmail.com", "email_several"],
    ["muñoz@unmsm.edu.pe", "email_not_ascii"],
    ["ana@unmsm.\u0435du.pe", "email_not_ascii"],
    ["ana@unmsm\u2024edu.pe", "email_not_ascii"],
    [`${"a".repeat(250)}@gmail.com`, "email_too_long"],
    [" <".repeat(200_000), "email_too_long"],
  ])("is refused with its cause (%#)", (typed, cause) => {
    expect(emailSchema.safeParse(typed).error?.issues[0].message).toBe(cause);
  });

  it("comes out as one plain mailbox that parses to itself, or with a message that we have", () => {
    const noise = fc.string({
      unit: fc.constantFrom(...'a+. <>@,"\n\0é', "mailto:"),
      maxLength: 2,
    });
    const typed = fc.tuple(noise, noise, noise).map(([a, b, c]) => `${a}Ana${b}@x.edu.pe${c}`);
    fc.assert(
      fc.property(typed, (text) => {
        const { data, error } = emailSchema.safeParse(text);
        if (error) return void expect(validationTexts).toHaveProperty(error.issues[0].message);
        expect(data).toMatch(/^[a-z.+]+@[a-z.]+$/);
        expect(emailSchema.parse(data)).toBe(data);
      }),
      RUNS,
    );
  });
});

describe("a mailed code", () => {
  it.each([
    "012345",
    " 012 345\n",
    "012-345",
    "0 1 2 3 4 5",
    "０１２３４５",
    "012345 es tu código de Sustento",
    "Código: 012345. Vence en 10 minutos",
  ])("is read from %j", (typed) => {
    expect(emailCodeSchema.parse(typed)).toBe("012345");
  });

  it.each(["", "01234", "0123456", "abcdef"])("is not %j", (typed) => {
    expect(emailCodeSchema.safeParse(typed).error?.issues[0].message).toBe("code_incomplete");
  });
});

it.each([
  " k7mq 4xpa ",
  "K7MQ-4XPA",
  "https://sustento.example/i/k7mq4xpa?utm_source=chat",
  "Ingresa con mi código K7MQ4XPA: https://sustento.example/i/K7MQ4XPA",
])("reads an invite code from %j", (typed) => {
  expect(referralCodeSchema.parse(typed)).toBe("K7MQ4XPA");
});

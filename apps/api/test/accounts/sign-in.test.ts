import { expect, it } from "vitest";
import { startTestApi } from "../support/api";
import { peopleOf } from "./people";

const api = await startTestApi();
const { join } = peopleOf(api);

it.each([
  ["ana@unmsm.edu.pe", "student", 40],
  ["ana@alumnos.upch.edu.pe", "student", 40],
  ["user@example.com", "free", 10],
  ["ana@xedu.pe", "free", 10],
  ["ana@edu.pe", "free", 10],
  ["ana@x.edu.pe.evil.com", "free", 10],
  ["x.edu.pe@gmail.com", "free", 10],
])("gives %s the %s plan", async (email, plan, total) => {
  expect(await join(email)).toMatchObject({ email, plan, quota: { used: 0, total } });
  expect((await api.nobody.get("/openapi.json")).status).toBe(200);
});

import type { Page } from "@playwright/test";
import { expect } from "./support";

/** The parts of Ask and Answer, by the names that a screen reader gives them. */
export function answerPage(page: Page) {
  const button = (name: string) => page.getByRole("button", { name, exact: true });
  const field = page.getByRole("textbox", { name: "Tu pregunta", exact: true });
  return {
    button,
    field,
    // Screens under the open one stay in the page, hidden.
    text: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    card: (number: number) => page.getByRole("group", { name: `Fuente ${number}` }),
    sentences: page.getByRole("list", { name: "Lo que dicen las fuentes" }).getByRole("listitem"),
    sheet: page.getByRole("dialog"),
    async ask(question: string) {
      await field.fill(question);
      await button("Preguntar").click();
    },
    expectAnswered: () => expect(button("Copiar")).toBeEnabled(),
  };
}

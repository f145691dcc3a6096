import type { Foundation } from "../services";
import type { LanguageModel } from "./language-model";

export function connectModel(_foundation: Pick<Foundation, "settings" | "logger">): LanguageModel {
  throw new Error("The model adapter is not built yet.");
}

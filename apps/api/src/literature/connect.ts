import type { Foundation } from "../services";
import type { Literature } from "./literature-source";

export function connectLiterature(_foundation: Foundation): Literature {
  throw new Error("The literature adapters are not built yet.");
}

import type { Foundation } from "../services";
import type { StoreVerifiers } from "./store-verifier";

export function connectStores(_foundation: Foundation): StoreVerifiers {
  return {};
}

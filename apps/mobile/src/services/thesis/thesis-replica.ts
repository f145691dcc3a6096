import type { ThesisOperation } from "@sustento/shared";
import type { UserApi } from "../user-api";
import type { UserStorage } from "../user-storage";

/** The phone's copy of the user's collections, as the server last told them. */
export interface ThesisReplica {
  send(operation: ThesisOperation): Promise<void>;
  pull(): Promise<void>;
}

export function createThesisReplica(_parts: { api: UserApi; storage: UserStorage }): ThesisReplica {
  return {
    send: () => Promise.reject(new Error("Thesis sync is not built yet.")),
    pull: () => Promise.resolve(),
  };
}

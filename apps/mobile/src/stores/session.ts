import { createStore, type StoreApi } from "zustand";
import { wipeIfDeleted } from "@/services/account-deletion";
import type { Credentials, Services } from "@/services/services";
import { openUserSpace, type UserSpace } from "@/services/user-space";
import { cancelConfirmation } from "./confirmation";
import { hideSnack } from "./snack";

export interface Session {
  /** False until the token store has been read. */
  restored: boolean;
  space: UserSpace | null;
  /** The server, not the user, ended the last sign-in. */
  expired: boolean;
  signIn(credentials: Credentials): Promise<void>;
  /** Forgets the token and wipes this user from the phone. */
  signOut(): Promise<void>;
}

export function createSession(services: Services): StoreApi<Session> {
  return createStore<Session>((set, get) => {
    async function leave(expired: boolean): Promise<void> {
      const { space } = get();
      set({ space: null, expired });
      // These lie over every screen, and may quote the user or act in their name.
      cancelConfirmation();
      hideSnack();
      await Promise.all([services.tokens.clear(), space?.close(expired ? "unsynced" : "nothing")]);
      if (space) await wipeIfDeleted(space);
      services.exporter.forgetFiles?.();
    }

    function enter(credentials: Credentials): void {
      const space = openUserSpace(services, credentials, () => {
        if (get().space === space) void leave(true);
      });
      set({ restored: true, space, expired: false });
    }

    void services.tokens
      .read()
      // A token that cannot be decrypted, as after a restored backup, only means signing in again.
      .catch(() => null)
      .then((credentials) => (credentials ? enter(credentials) : set({ restored: true })));

    return {
      restored: false,
      space: null,
      expired: false,
      async signIn({ token, userId }) {
        await services.tokens.write({ token, userId });
        enter({ token, userId });
      },
      signOut: () => leave(false),
    };
  });
}

import { randomUUID } from "node:crypto";
import { BackendUnreachable } from "../../apps/mobile/src/services/backend";
import { createHttpBackend } from "../../apps/mobile/src/services/http/http-backend";
import { shownCollections } from "../../apps/mobile/src/services/thesis/shown-collections";
import { createThesisEditor } from "../../apps/mobile/src/services/thesis/thesis-editor";
import { openUserSpace } from "../../apps/mobile/src/services/user-space";
import { vi } from "vitest";
import type { ApiUser } from "./api-client";

// Only answers are streamed, and Expo's module loads on a phone alone.
vi.mock("expo/fetch", () => ({ fetch }));

export const FATES = ["requestLost", "replyLost", "sentTwice", "overtaken"];

/**
 * The app's own storage, outbox and replica against a real API, over a network that gives each call
 * the fate it is told to. `arrived` collects the operations in the order the server first saw them.
 */
export function aPhone(apiUrl: string, user: ApiUser, arrived = new Map()) {
  const http = createHttpBackend(apiUrl);
  const values = new Map<string, string>();
  const queued = new Set<string>();
  const delivered = [];
  let fates = [];
  let space;

  async function call(endpoint, input, token) {
    const fate = fates.shift();
    if (fate === "requestLost") throw new BackendUnreachable();
    const send = () => http.call(endpoint, input, token);
    const [reply] = await Promise.all([send(), fate === "sentTwice" && send()]);
    if (input.operation) {
      arrived.set(input.operation.id, input.operation);
      delivered.push(send);
    }
    // A copy of an old request turns up after this one.
    if (fate === "overtaken") await delivered.splice(delivered.length >> 1, 1)[0]?.();
    if (fate === "replyLost") throw new BackendUnreachable();
    return reply;
  }

  const storage = {
    keys: async () => [...values.keys()],
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
    async write(entries) {
      if (phone.full) throw new Error("database or disk is full");
      for (const [key, value] of entries) values.set(key, value);
    },
  };

  const phone = {
    values,
    /** The ids of all the operations that this phone has shown its user. */
    queued,
    full: false,
    editor: undefined,
    undo: undefined,
    restart() {
      space = openUserSpace({ backend: { ...http, call }, storage }, user, () => {});
      space.outbox.store.subscribe(({ edits }) =>
        edits.forEach((edit) => queued.add(edit.operation.id)),
      );
      phone.editor = createThesisEditor(space, randomUUID);
      phone.undo = undefined;
    },
    async signInAgain() {
      await space.close("unsynced");
      phone.restart();
    },
    /** Gives the error that stopped the round, or null. */
    async sync(planned = []) {
      fates = [...planned];
      await space.sync.run();
      return space.sync.store.getState().error;
    },
    async shown() {
      await Promise.all([space.thesis.load(), space.outbox.loaded]);
      return shownCollections(space.thesis.store.getState(), space.outbox.store.getState().edits);
    },
  };
  phone.restart();
  return phone;
}

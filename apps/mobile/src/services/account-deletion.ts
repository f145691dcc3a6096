import { accountEndpoints } from "@sustento/shared";
import { BackendUnreachable, isRefusal } from "./backend";
import { DRAFT_PREFIX, type UserSpace } from "./user-space";
import { ignoreFullStore } from "./user-storage";

// A deleted account and an expired sign-in both answer 401. This note tells them apart.
const ASKED_AT = `${DRAFT_PREFIX}deletion`;
const LONGEST_IN_FLIGHT_MS = 120_000;

function isGone({ api }: UserSpace): Promise<boolean> {
  return api.call(accountEndpoints.read, {}).then(
    () => false,
    (error: unknown) => isRefusal(error, "unauthorized"),
  );
}

/** Resolves once the account is known to be gone, even if the reply was lost. */
export async function deleteAccount(space: UserSpace): Promise<void> {
  await space.storage.write([[ASKED_AT, Date.now()]]).catch(ignoreFullStore);
  try {
    await space.api.call(accountEndpoints.remove, {});
  } catch (error) {
    if (!(error instanceof BackendUnreachable && (await isGone(space)))) throw error;
  }
}

/** After a 401: a user who asked to be deleted will not return for their drafts. */
export async function wipeIfDeleted(space: UserSpace): Promise<void> {
  if (await space.storage.read(ASKED_AT)) await space.close("nothing");
}

/** After the account answered: a deletion asked for a while ago never took place. */
export async function forgetFailedDeletion({ storage }: UserSpace): Promise<void> {
  const askedAt = await storage.read<number>(ASKED_AT);
  if (askedAt && Date.now() - askedAt > LONGEST_IN_FLIGHT_MS) await storage.remove([ASKED_AT]);
}

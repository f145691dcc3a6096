import { validationTexts } from "@sustento/shared";
import { i18n } from "@/i18n";
import { BackendRefusal, BackendUnreachable } from "@/services/backend";
import { StorageFull } from "@/services/user-storage";

/** What to tell the user about any failure. */
export function errorText(error: unknown): string {
  if (error instanceof BackendRefusal) return error.message;
  if (error instanceof BackendUnreachable) return i18n.t("errors.unreachable");
  if (error instanceof StorageFull) return i18n.t("errors.storageFull");
  return i18n.t("errors.unknown");
}

function isValidationKey(key: string): key is keyof typeof validationTexts {
  return key in validationTexts;
}

/** The text for a form error, whose message is a key set by a shared schema. */
export function validationText(message: string | undefined): string | undefined {
  return message && isValidationKey(message) ? i18n.t(message, { ns: "validation" }) : message;
}

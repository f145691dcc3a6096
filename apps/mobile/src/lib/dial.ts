import { openURL } from "expo-linking";
import { i18n } from "@/i18n";
import { showSnack } from "@/stores/snack";

export function dial(number: string): void {
  // A tablet has no phone app.
  openURL(`tel:${number}`).catch(() =>
    showSnack({ tone: "bad", text: i18n.t("cannotCall", { ns: "ask", number }) }),
  );
}

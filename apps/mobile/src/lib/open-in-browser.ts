import { openBrowserAsync } from "expo-web-browser";
import { i18n } from "@/i18n";
import { showSnack } from "@/stores/snack";

export function openInBrowser(url: string): void {
  openBrowserAsync(url).catch(() => showSnack({ tone: "bad", text: i18n.t("errors.noBrowser") }));
}

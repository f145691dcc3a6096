import { setStringAsync } from "expo-clipboard";
import { i18n } from "@/i18n";
import { showSnack } from "@/stores/snack";

export async function copyText(text: string, confirmation: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showSnack(
    copied ? { tone: "good", text: confirmation } : { tone: "bad", text: i18n.t("errors.unknown") },
  );
}

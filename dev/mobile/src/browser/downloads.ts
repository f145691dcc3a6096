import { setStringAsync } from "expo-clipboard";
import type { Exporter } from "@/services/services";

export const downloads: Exporter = {
  async shareText(text) {
    await setStringAsync(text);
    return "copied";
  },
  shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return Promise.resolve();
  },
};

import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Exporter } from "../services";

export const shareSheet: Exporter = {
  async shareText(message) {
    await Share.share({ message });
    return "shared";
  },
  async shareFile({ name, mimeType, uti, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
  },
};

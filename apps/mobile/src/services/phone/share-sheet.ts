import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Exporter } from "../services";

function exportsFolder(): Directory {
  return new Directory(Paths.cache, "exports");
}

export const shareSheet: Exporter = {
  async shareText(message) {
    await Share.share({ message });
    return "shared";
  },
  async shareFile({ name, mimeType, uti, content }) {
    const file = new File(exportsFolder(), name);
    file.create({ overwrite: true, intermediates: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
  },
  forgetFiles() {
    const folder = exportsFolder();
    if (folder.exists) folder.delete();
  },
};

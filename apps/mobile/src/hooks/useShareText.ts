import { errorText } from "@/lib/error-text";
import { showSnack } from "@/stores/snack";
import { useServices } from "./useServices";

/** Opens the share sheet. Where the text is copied instead, `copiedNotice` says so. */
export function useShareText(): (text: string, copiedNotice: string) => void {
  const { exporter } = useServices();
  return (text, copiedNotice) =>
    void exporter.shareText(text).then(
      (outcome) => outcome === "copied" && showSnack({ tone: "good", text: copiedNotice }),
      (error: unknown) => showSnack({ tone: "bad", text: errorText(error) }),
    );
}

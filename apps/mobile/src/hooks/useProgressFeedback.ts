import { isRunning, type Query } from "@sustento/shared";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { playHaptic } from "@/lib/haptics";
import { useAnnouncement } from "./useAnnouncement";

/** Tells those who are not looking: each stage is announced, and the ending is felt. */
export function useProgressFeedback({ status, sources }: Query): void {
  const { t } = useTranslation("answer");
  const wasRunning = useRef(false);

  useAnnouncement(
    {
      searching: t("progress.searching"),
      drafting: t("progress.found", { sources: sources.length }),
      answered: t("progress.answered"),
      no_sources: t("noSources.title"),
      failed: t("failed.title"),
    }[status],
  );

  useEffect(() => {
    if (wasRunning.current && !isRunning(status)) {
      playHaptic(status === "answered" ? "success" : "warning");
    }
    wasRunning.current = isRunning(status);
  }, [status]);
}

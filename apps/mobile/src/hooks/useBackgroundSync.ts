import { focusManager } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { showSnack } from "@/stores/snack";
import { useOnline } from "./useOnline";
import { useUserSpace } from "./useServices";

const RETRY_AFTER_MS = 15_000;

/** Syncs at launch, on reconnecting, on returning to the app and after each edit. */
export function useBackgroundSync(): void {
  const { t } = useTranslation();
  const { sync, outbox } = useUserSpace();
  const online = useOnline();
  const error = useStore(sync.store, (state) => state.error);
  const refusal = useStore(sync.store, (state) => state.refusal);
  const pending = useStore(outbox.store, (state) => state.edits.length > 0);
  const editsWaited = useRef(false);

  useEffect(() => {
    if (!online) return;
    void sync.run();
    const stops = [
      focusManager.subscribe((focused) => focused && void sync.run()),
      outbox.store.subscribe(
        (now, before) => now.edits.length > before.edits.length && void sync.run(),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, [online, outbox, sync]);

  useEffect(() => {
    if (!online || !error) return;
    const timer = setTimeout(() => void sync.run(), RETRY_AFTER_MS);
    return () => clearTimeout(timer);
  }, [online, error, sync]);

  useEffect(() => {
    if (!refusal) return;
    editsWaited.current = false;
    showSnack({ tone: "bad", text: refusal.message });
  }, [refusal]);

  useEffect(() => {
    if (!pending && editsWaited.current) showSnack({ tone: "good", text: t("sync.done") });
    editsWaited.current = pending && (editsWaited.current || !online || !!error);
  }, [pending, online, error, t]);
}

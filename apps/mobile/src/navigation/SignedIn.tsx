import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PlansSheet } from "@/components/plans/PlansSheet";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useBackgroundSync } from "@/hooks/useBackgroundSync";
import { useOnline } from "@/hooks/useOnline";
import { useRunningQueryWatch } from "@/hooks/useRunningQueryWatch";
import { UserSpaceContext } from "@/hooks/useServices";
import type { UserSpace } from "@/services/user-space";
import { closePlans } from "@/stores/plans-sheet";
import { RootStack } from "./RootStack";

export function SignedIn({ space }: { space: UserSpace }): ReactElement {
  useEffect(() => closePlans, []);
  return (
    <UserSpaceContext value={space}>
      <PersistQueryClientProvider client={space.queryClient} persistOptions={space.persistence}>
        <BackgroundWork />
        <BottomSheetModalProvider>
          <RootStack signedIn />
          <PlansSheet />
        </BottomSheetModalProvider>
      </PersistQueryClientProvider>
    </UserSpaceContext>
  );
}

// A component of its own, so that these hooks' updates render no screen again.
function BackgroundWork(): null {
  const { t } = useTranslation();
  useAnnouncement(useOnline() ? undefined : t("offline"));
  useBackgroundSync();
  useRunningQueryWatch();
  return null;
}

import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useState, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmDialog, Snack } from "@/components/ui";
import { useAppSignals } from "@/hooks/useAppSignals";
import { ServicesContext, SessionContext } from "@/hooks/useServices";
import { i18n } from "@/i18n";
import { Navigation } from "@/navigation/Navigation";
import type { Services } from "@/services/services";
import { createSession } from "@/stores/session";
import { FONT_FILES, useColors } from "@/theme";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [session] = useState(() => createSession(services));
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { canvas } = useColors();

  useAppSignals(services.connectivity);
  useEffect(() => void setBackgroundColorAsync(canvas), [canvas]);

  if (!fontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <SessionContext value={session}>
              <StatusBar style="auto" />
              <Navigation />
              <ConfirmDialog />
              <Snack />
            </SessionContext>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

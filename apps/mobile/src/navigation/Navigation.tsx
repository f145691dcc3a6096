import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import * as SplashScreen from "expo-splash-screen";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices, useSession } from "@/hooks/useServices";
import { useColors, useScheme } from "@/theme";
import { linkingFor } from "./linking";
import { SignedIn } from "./SignedIn";
import { SignedOut } from "./SignedOut";

export function Navigation(): ReactElement | null {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { restored, space } = useSession();
  const { canvas, brand } = useColors();
  const base = useScheme() === "dark" ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: canvas, primary: brand } }),
    [base, canvas, brand],
  );
  const linking = useMemo(() => linkingFor(backend.url), [backend.url]);

  if (!restored) return null;
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t("brand.name") }}
      onReady={SplashScreen.hide}
    >
      {space ? <SignedIn key={space.userId} space={space} /> : <SignedOut />}
    </NavigationContainer>
  );
}

import { COLOR_SCHEMES, type ColorRoles } from "@sustento/shared";
import { Appearance, StyleSheet } from "react-native";
import { create } from "zustand";

export type Tone = "brand" | "good" | "caution" | "bad" | "study" | "neutral";

// One listener serves every component; useColorScheme would add one for each text on screen.
const useAppearance = create(() => ({ dark: Appearance.getColorScheme() === "dark" }));
Appearance.addChangeListener(({ colorScheme }) =>
  useAppearance.setState({ dark: colorScheme === "dark" }),
);

export function useScheme(): keyof typeof COLOR_SCHEMES {
  return useAppearance(({ dark }) => (dark ? "dark" : "light"));
}

export function useColors(): ColorRoles {
  return COLOR_SCHEMES[useScheme()];
}

export function useToneColors(tone: Tone): { ink: string; tint: string } {
  const colors = useColors();
  return tone === "neutral"
    ? { ink: colors.secondary, tint: colors.well }
    : { ink: colors[tone], tint: colors[`${tone}Tint`] };
}

/** Builds a style sheet once per scheme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: ColorRoles) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(COLOR_SCHEMES.light)),
    dark: StyleSheet.create(build(COLOR_SCHEMES.dark)),
  };
  return function useStyles(): Styles {
    return sheets[useScheme()];
  };
}

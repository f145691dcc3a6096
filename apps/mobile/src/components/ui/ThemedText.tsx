import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { hero, themedStyles, typeScale, type TypeVariant } from "@/theme";

const variants = StyleSheet.create(typeScale);

const useInks = themedStyles((colors) => ({
  text: { color: colors.text },
  neutral: { color: colors.secondary },
  faint: { color: colors.faint },
  brand: { color: colors.brand },
  onBrand: { color: colors.onBrand },
  good: { color: colors.good },
  caution: { color: colors.caution },
  bad: { color: colors.bad },
  study: { color: colors.study },
  onHero: { color: hero.text },
  onHeroSoft: { color: hero.softText },
  onHeroAlert: { color: hero.alertText },
}));

type Ink = keyof ReturnType<typeof useInks>;

interface Props extends ComponentProps<typeof Text> {
  variant?: TypeVariant;
  /** Every tone is also an ink; `neutral` is secondary text. */
  ink?: Ink;
}

export function ThemedText({
  variant = "body",
  ink = "text",
  style,
  ...rest
}: Props): ReactElement {
  return <Text {...rest} style={[variants[variant], useInks()[ink], style]} />;
}

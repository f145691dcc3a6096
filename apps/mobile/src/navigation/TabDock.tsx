import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import History from "lucide-react-native/icons/history";
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from "react-native-reanimated";
import { Dock, PressArea, ThemedText } from "@/components/ui";
import { COLUMN_WIDTH, radius, themedStyles, useColors } from "@/theme";
import type { TabRoutes } from "./routes";

const ICONS = {
  Ask: MessageCircleQuestionMark,
  History,
  Thesis: GraduationCap,
  Account: UserRound,
};

export function TabDock({ state: { index, routes }, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const position = useDerivedValue(() => withSpring(index, { duration: 300, dampingRatio: 0.8 }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.value * 100}%` }],
  }));

  return (
    <View style={styles.layer}>
      <LinearGradient
        aria-hidden
        colors={[`${colors.canvas}00`, colors.canvas]}
        locations={[0, 0.6]}
        style={styles.fade}
      />
      <Dock>
        <View role="tablist" style={styles.tabs}>
          <Animated.View style={[styles.pill, slide]} />
          {routes.map((route, at) => {
            const name = route.name as keyof TabRoutes;
            const Icon = ICONS[name];
            const active = at === index;
            const open = (): void => {
              navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            };
            return (
              <PressArea
                key={route.key}
                role="tab"
                aria-selected={active}
                haptic="selection"
                onPress={open}
                style={styles.tab}
              >
                <Icon size={22} color={active ? colors.brand : colors.faint} />
                <ThemedText
                  variant="tag"
                  ink={active ? "brand" : "faint"}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.15}
                >
                  {t(`tabs.${name}`)}
                </ThemedText>
              </PressArea>
            );
          })}
        </View>
      </Dock>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  layer: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    pointerEvents: "box-none",
  },
  // Keeps scrolling text from showing in the gap under the dock.
  fade: { position: "absolute", inset: 0, pointerEvents: "none" },
  tabs: { flex: 1, flexDirection: "row", margin: 5 },
  pill: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: "25%",
    borderRadius: radius.round,
    backgroundColor: colors.brandTint,
  },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 1 },
}));

import { useEffect, useRef, useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { GroupLabel, LoadingShape } from "@/components/ui";
import type { OpenCitation } from "@/hooks/useCitationJump";
import type { ShownAnswer } from "@/lib/answer/evidence";
import { openInBrowser } from "@/lib/open-in-browser";
import { GUTTER, space } from "@/theme";
import { FADE_IN } from "./fade-in";
import { SourceCard } from "./SourceCard";
import { SupportingPassage, type SourceActions } from "./SupportingPassage";

const CARD_WIDTH = 316;
const GAP = space.sm;

interface Props {
  answer: ShownAnswer;
  citation: OpenCitation | null;
  openCardRef: Ref<View>;
  /** A vertical list in place of the sideways row. */
  unfolded: boolean;
  onToggle: () => void;
  actions?: SourceActions;
}

export function SourceRail({
  answer: { sources, status },
  citation,
  openCardRef,
  unfolded,
  onToggle,
  actions,
}: Props): ReactElement | null {
  const { t } = useTranslation("answer");
  const still = useReducedMotion();
  const width = Math.min(CARD_WIDTH, useWindowDimensions().width - 3 * GUTTER);
  const rail = useRef<ScrollView>(null);
  const [position, setPosition] = useState(1);
  const total = sources.length;

  useEffect(() => {
    if (!citation) return;
    rail.current?.scrollTo({ x: (citation.number - 1) * (width + GAP), animated: !still });
  }, [citation, width, still, unfolded]);

  function trackPosition({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const progress = contentOffset.x / Math.max(1, contentSize.width - layoutMeasurement.width);
    setPosition(1 + Math.round(Math.min(1, Math.max(0, progress)) * (total - 1)));
  }

  function label(): string {
    if (status === "no_sources") return t("sources.uncited", { total });
    if (unfolded) return t("sources.total", { total });
    return t("sources.position", { position, total });
  }

  function toggle(): void {
    setPosition(1);
    onToggle();
  }

  if (total === 0) {
    return status !== "searching" ? null : (
      <>
        <GroupLabel label={t("progress.searching")} />
        <View style={[styles.bleed, styles.row, styles.skeletons]}>
          <LoadingShape width={width} height={136} />
          <LoadingShape width={width} height={136} />
        </View>
      </>
    );
  }

  const cards = sources.map((source) => {
    const open = source.number === citation?.number;
    return (
      <SourceCard
        key={source.number}
        ref={open ? openCardRef : undefined}
        source={source}
        open={open}
        width={unfolded ? undefined : width}
        onPress={() => (actions ? actions.showAbstract(source.number) : openInBrowser(source.url))}
      >
        {open && actions && (
          <SupportingPassage source={source} passage={citation.passage} {...actions} />
        )}
      </SourceCard>
    );
  });

  return (
    <Animated.View style={!still && FADE_IN}>
      <GroupLabel
        label={label()}
        link={{ label: t(unfolded ? "sources.showFewer" : "sources.showAll"), onPress: toggle }}
      />
      {unfolded ? (
        <View style={styles.list}>{cards}</View>
      ) : (
        <ScrollView
          ref={rail}
          horizontal
          showsHorizontalScrollIndicator={false}
          snapToInterval={width + GAP}
          decelerationRate="fast"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => trackPosition(nativeEvent)}
          style={styles.bleed}
          contentContainerStyle={[styles.row, citation && styles.uneven]}
        >
          {cards}
        </ScrollView>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -GUTTER },
  row: { flexDirection: "row", gap: GAP, paddingHorizontal: GUTTER, paddingVertical: 2 },
  uneven: { alignItems: "flex-start" },
  skeletons: { overflow: "hidden" },
  list: { gap: GAP },
});

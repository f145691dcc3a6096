import { useState, type ReactElement, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { GroupLabel } from "@/components/ui";
import type { OpenCitation } from "@/hooks/useCitationJump";
import type { ShownAnswer } from "@/lib/answer/evidence";
import { openInBrowser } from "@/lib/open-in-browser";
import { space } from "@/theme";
import { FADE_IN } from "./fade-in";
import { SnapRow, SnapRowLoading } from "./SnapRow";
import { SourceCard } from "./SourceCard";
import { SupportingPassage, type SourceActions } from "./SupportingPassage";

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
  const [position, setPosition] = useState(1);
  const total = sources.length;

  function label(): string {
    if (status === "no_sources") return t("sources.uncited", { total });
    if (unfolded) return t("sources.total", { total });
    // The row bounces past either end.
    return t("sources.position", { position: Math.max(1, Math.min(position, total)), total });
  }

  function toggle(): void {
    setPosition(1);
    onToggle();
  }

  if (total === 0) {
    return status !== "searching" ? null : (
      <>
        <GroupLabel label={t("progress.searching")} />
        <SnapRowLoading />
      </>
    );
  }

  const cards = (width?: number): ReactElement[] =>
    sources.map((source) => {
      const open = source.number === citation?.number;
      return (
        <SourceCard
          key={source.number}
          ref={open ? openCardRef : undefined}
          source={source}
          open={open}
          width={width}
          onPress={() =>
            actions ? actions.showAbstract(source.number) : openInBrowser(source.url)
          }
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
        <View style={styles.list}>{cards()}</View>
      ) : (
        <SnapRow target={citation} onPosition={setPosition}>
          {cards}
        </SnapRow>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });

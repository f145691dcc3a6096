import { useIsFocused } from "@react-navigation/native";
import type { Citation } from "@sustento/shared";
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { playHaptic } from "@/lib/haptics";
import { moveFocus } from "@/lib/move-focus";
import { useHardwareBack } from "./useHardwareBack";

/** Leaves the label over the sources in sight. */
const ABOVE_CARD = 38;

export interface OpenCitation extends Citation {
  sentenceIndex: number;
}

/** Where the reader last asked to be taken. */
type Destination = { to: "card"; citation: OpenCitation } | { to: "claim" } | { to: "answer" };

interface CitationJump {
  citation: OpenCitation | null;
  open: (citation: OpenCitation, claim: View | null) => void;
  backToClaim: () => void;
  skipToAnswer: () => void;
  onScroll: ScrollViewProps["onScroll"];
  pageRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  answerRef: RefObject<View | null>;
  openCardRef: RefObject<View | null>;
}

/** Takes the reader, and their screen reader, from a claim to its source and back to the same spot. */
export function useCitationJump(sentenceCount: number): CitationJump {
  const [destination, setDestination] = useState<Destination | null>(null);
  const animated = !useReducedMotion();
  const pageRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const answerRef = useRef<View>(null);
  const openCardRef = useRef<View>(null);
  const claimRef = useRef<View>(null);
  const scrolled = useRef(0);
  // Counted from the answer's top, which moves as cards open and close above it.
  const leftAt = useRef(0);

  function withTopOf(view: View | null, act: (top: number) => void): void {
    if (contentRef.current) view?.measureLayout(contentRef.current, (_left, top) => act(top));
  }

  const travel = useEffectEvent(({ to }: Destination) => {
    const { anchor, offset, focus } = {
      card: { anchor: openCardRef, offset: -ABOVE_CARD, focus: openCardRef },
      claim: { anchor: answerRef, offset: leftAt.current, focus: claimRef },
      answer: { anchor: answerRef, offset: 0, focus: answerRef },
    }[to];
    withTopOf(anchor.current, (top) => {
      pageRef.current?.scrollTo({ y: Math.max(0, top + offset), animated });
      moveFocus(focus.current);
    });
  });

  useEffect(() => {
    if (destination) travel(destination);
  }, [destination]);

  // A draft that fails is withdrawn, and its open citation with it.
  const citation = destination?.to === "card" && sentenceCount > 0 ? destination.citation : null;
  const backToClaim = (): void => setDestination({ to: "claim" });
  useHardwareBack(useIsFocused() && citation !== null, backToClaim);

  return {
    citation,
    open(opened, claim) {
      playHaptic("selection");
      claimRef.current = claim;
      const from = scrolled.current;
      withTopOf(answerRef.current, (top) => {
        leftAt.current = from - top;
        setDestination({ to: "card", citation: opened });
      });
    },
    backToClaim,
    skipToAnswer: () => setDestination({ to: "answer" }),
    onScroll({ nativeEvent }) {
      scrolled.current = nativeEvent.contentOffset.y;
    },
    pageRef,
    contentRef,
    answerRef,
    openCardRef,
  };
}

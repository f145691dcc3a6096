import { emergencyKind, shownQuestion } from "@sustento/shared";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EmergencyAdvice } from "@/components/ask/EmergencyAdvice";
import {
  GroupLabel,
  LinkButton,
  Notice,
  PageScroll,
  type ActionButtonProps,
} from "@/components/ui";
import { useAssistedReading } from "@/hooks/useAssistedReading";
import { useCitationJump } from "@/hooks/useCitationJump";
import { useSmallPhone } from "@/hooks/useSmallPhone";
import type { ShownAnswer } from "@/lib/answer/evidence";
import { space } from "@/theme";
import { AnswerCard } from "./AnswerCard";
import { AnswerFooter } from "./AnswerFooter";
import { AskedQuestion, type QuestionKind } from "./AskedQuestion";
import { SourceRail } from "./SourceRail";
import type { SourceActions } from "./SupportingPassage";

interface Props {
  answer: ShownAnswer;
  kind: QuestionKind;
  dock?: ActionButtonProps[];
  sourceActions?: SourceActions;
  /** Says why there is no answer. */
  outcome?: ReactNode;
  /** Follows the answer. */
  children: ReactNode;
}

/** Question, sources, answer and disclaimer, for the owner and for whoever holds a link. */
export function AnswerView({
  answer,
  kind,
  dock = [],
  sourceActions,
  outcome,
  children,
}: Props): ReactElement {
  const { t } = useTranslation(["answer", "evidence"]);
  const { pageRef, contentRef, answerRef, openCardRef, citation, ...jump } = useCitationJump(
    answer.sentences.length,
  );
  const assisted = useAssistedReading();
  const [toggled, setToggled] = useState(false);
  const unfolded = assisted !== toggled;
  // Under the cards it would be out of sight.
  const outcomeFirst = useSmallPhone() || assisted;
  const emergency = emergencyKind(answer.question) ?? emergencyKind(shownQuestion(answer));

  const hasAnswer = answer.status === "drafting" || answer.status === "answered";
  const skip = {
    label: t("sources.skip"),
    icon: ArrowDown,
    onPress(): void {
      setToggled(false);
      jump.skipToAnswer();
    },
  };

  function dockActions(): ActionButtonProps[] {
    if (citation) return [{ label: t("sources.back"), icon: ArrowDown, onPress: jump.backToClaim }];
    return unfolded && !assisted && hasAnswer ? [skip] : dock;
  }

  return (
    <>
      <PageScroll ref={pageRef} onScroll={jump.onScroll} scrollEventThrottle={16}>
        <View ref={contentRef} collapsable={false}>
          <View style={styles.top}>
            <AskedQuestion answer={answer} kind={kind} />
            {emergency && <EmergencyAdvice kind={emergency} />}
            {outcomeFirst && outcome}
            {unfolded && assisted && hasAnswer && <LinkButton {...skip} />}
          </View>
          <SourceRail
            answer={answer}
            citation={citation}
            openCardRef={openCardRef}
            unfolded={unfolded}
            onToggle={() => setToggled(!toggled)}
            actions={sourceActions}
          />
          {answer.status !== "failed" &&
            answer.unavailableOrigins.map((origin) => (
              <Notice
                key={origin}
                tone="caution"
                icon={CloudOff}
                text={t("evidence:originDown", { origin: t(`evidence:origins.${origin}`) })}
                style={styles.originDown}
              />
            ))}
          <View ref={answerRef} accessible tabIndex={-1} style={styles.answerHeading}>
            {answer.status === "drafting" && <GroupLabel label={t("progress.drafting")} />}
            {answer.status === "answered" && <GroupLabel label={t("evidence:answerHeading")} />}
          </View>
          <AnswerCard answer={answer} citation={citation} onCite={jump.open} />
          {!outcomeFirst && outcome}
          {children}
        </View>
      </PageScroll>
      <AnswerFooter actions={dockActions()} />
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.md },
  originDown: { marginTop: space.sm },
  answerHeading: { minHeight: space.lg, outlineWidth: 0, outlineStyle: "solid" },
});

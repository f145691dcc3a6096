import { useFocusEffect } from "@react-navigation/native";
import Gem from "lucide-react-native/icons/gem";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import UserRound from "lucide-react-native/icons/user-round";
import { useCallback, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { FiltersControl } from "@/components/ask/FiltersControl";
import { QuestionPanel } from "@/components/ask/QuestionPanel";
import { RecentQuestions } from "@/components/ask/RecentQuestions";
import { Page, PageScroll, ToneTag, TopBar } from "@/components/ui";
import { useAccount } from "@/hooks/useAccount";
import { useFillQuestion } from "@/hooks/useFillQuestion";

const PLAN_ICONS = { free: UserRound, student: GraduationCap, pro: Gem };

export function AskScreen(): ReactElement {
  const { t } = useTranslation();
  const plan = useAccount().data?.plan;
  const page = useRef<ScrollView>(null);
  const showField = useCallback(() => page.current?.scrollTo({ y: 0, animated: false }), []);
  const fillQuestion = useFillQuestion(showField);
  // "Reformular" fills the field from another screen.
  useFocusEffect(showField);
  const planTag = plan && (
    <ToneTag maxFontSizeMultiplier={1.15} icon={PLAN_ICONS[plan]} label={t(`plans.${plan}`)} />
  );
  return (
    <Page topBar={<TopBar trailing={planTag} />}>
      <PageScroll ref={page}>
        <QuestionPanel />
        <FiltersControl />
        <RecentQuestions onExample={fillQuestion} />
      </PageScroll>
    </Page>
  );
}

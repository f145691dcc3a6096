import { useNavigation } from "@react-navigation/native";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GroupLabel, OptionRow, Surface } from "@/components/ui";
import { useHistoryEntries } from "@/hooks/useHistory";

const SHOWN = 3;
const EXAMPLES = ["metformin", "dengue", "anemia"] as const;

/** The last questions, or examples for someone who has asked none. */
export function RecentQuestions({
  onExample,
}: {
  onExample: (question: string) => void;
}): ReactElement | null {
  const { t } = useTranslation(["ask", "history"]);
  const navigation = useNavigation();
  const entries = useHistoryEntries();
  if (!entries) return null;

  if (entries.length === 0) {
    return (
      <>
        <GroupLabel label={t("examples.title")} />
        <Surface rows>
          {EXAMPLES.map((example) => (
            <OptionRow
              key={example}
              variant="row"
              icon={Lightbulb}
              chevron={false}
              label={t(`examples.${example}`)}
              onPress={() => onExample(t(`examples.${example}`))}
            />
          ))}
        </Surface>
      </>
    );
  }

  const openHistory = (): void => navigation.navigate("Tabs", { screen: "History" });
  return (
    <>
      <GroupLabel
        label={t("recent.title")}
        link={{ label: t("recent.all"), onPress: openHistory }}
      />
      <Surface rows>
        {entries.slice(0, SHOWN).map(({ id, question, status }) => (
          <OptionRow
            key={id}
            variant="row"
            icon={MessageSquareText}
            label={question}
            detail={status === "answered" ? undefined : t(`history:status.${status}`)}
            onPress={() => navigation.navigate("Answer", { id })}
          />
        ))}
      </Surface>
    </>
  );
}

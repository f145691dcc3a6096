import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GroupLabel, Surface, ThemedText } from "@/components/ui";
import type { PaperOption } from "@/hooks/usePaperChoice";
import { PaperWarnings } from "./PaperWarnings";
import { TickRow } from "./TickRow";

export function PaperChecklist({ options }: { options: PaperOption[] }): ReactElement {
  const { t } = useTranslation("thesis");
  const chosen = options.filter(({ ticked }) => ticked).length;
  return (
    <View>
      <GroupLabel label={t("add.chosen", { chosen, total: options.length })} />
      <Surface rows>
        {options.map(({ paper, held, ticked, toggle }) => (
          <TickRow key={paper.url} role="checkbox" ticked={ticked} settled={held} onPress={toggle}>
            <PaperWarnings paper={paper} />
            <ThemedText variant="rowStrong" ink={held ? "neutral" : "text"} numberOfLines={3}>
              {paper.number ? `[${paper.number}] ${paper.title}` : paper.title}
            </ThemedText>
            <ThemedText variant="row" ink="neutral">
              {[paper.journalAbbreviation ?? paper.journal, paper.year].filter(Boolean).join(" · ")}
            </ThemedText>
            {held && (
              <ThemedText variant="smallStrong" ink="good">
                {t("add.held")}
              </ThemedText>
            )}
          </TickRow>
        ))}
      </Surface>
    </View>
  );
}

import BookOpen from "lucide-react-native/icons/book-open";
import BookmarkPlus from "lucide-react-native/icons/bookmark-plus";
import Quote from "lucide-react-native/icons/quote";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LinkButton, ThemedText } from "@/components/ui";
import type { Passage, ShownSource } from "@/lib/answer/evidence";
import { radius, space, themedStyles, useColors } from "@/theme";

/** What the owner of an answer can do with one of its sources, given its number. */
export interface SourceActions {
  showAbstract: (number: number) => void;
  addToThesis?: (number: number) => void;
}

interface Props extends SourceActions {
  source: ShownSource;
  passage: Passage | null;
}

export function SupportingPassage({
  source,
  passage,
  showAbstract,
  addToThesis,
}: Props): ReactElement {
  const { t } = useTranslation("answer", { keyPrefix: "sources" });
  const styles = useStyles();
  const colors = useColors();
  const words = passage && source.abstract?.slice(passage.start, passage.end);
  return (
    <>
      {words ? (
        <View style={styles.quote}>
          <View style={styles.caption}>
            <Quote size={14} color={colors.brand} />
            <ThemedText variant="overline" ink="brand" style={styles.captionText}>
              {t("passage")}
            </ThemedText>
          </View>
          <ThemedText selectable variant="row" accessibilityLanguage="en">
            {t("quoted", { passage: words })}
          </ThemedText>
        </View>
      ) : null}
      <View style={styles.links}>
        <LinkButton
          icon={BookOpen}
          label={t("showAbstract")}
          onPress={() => showAbstract(source.number)}
        />
        {addToThesis && (
          <LinkButton
            icon={BookmarkPlus}
            label={t("addToThesis")}
            onPress={() => addToThesis(source.number)}
          />
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  quote: {
    gap: 6,
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.brandTint,
  },
  caption: { flexDirection: "row", alignItems: "center", gap: 6 },
  captionText: { flex: 1 },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
}));

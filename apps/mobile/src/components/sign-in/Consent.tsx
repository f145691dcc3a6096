import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GlyphBox, LinkButton, Surface, ThemedText } from "@/components/ui";
import { useOpenPage } from "@/hooks/useOpenPage";
import { space } from "@/theme";

const DOCUMENTS = ["terms", "privacy"] as const;

export function Consent(): ReactElement {
  const { t } = useTranslation("signIn");
  const openPage = useOpenPage();
  return (
    <View>
      <Surface style={styles.disclaimer}>
        <GlyphBox icon={Info} size={28} />
        <ThemedText variant="small" ink="neutral" style={styles.words}>
          {t("welcome.disclaimer")}
        </ThemedText>
      </Surface>
      <ThemedText variant="small" ink="neutral" style={styles.consent}>
        {t("welcome.consent")}
      </ThemedText>
      <View style={styles.links}>
        {DOCUMENTS.map((page) => (
          <LinkButton
            key={page}
            role="link"
            label={t(`welcome.${page}`)}
            onPress={() => openPage(page)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disclaimer: { flexDirection: "row", gap: space.md, padding: space.md },
  words: { flex: 1 },
  consent: { marginTop: space.md, textAlign: "center" },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: space.lg },
});

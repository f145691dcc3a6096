import BookOpenText from "lucide-react-native/icons/book-open-text";
import Library from "lucide-react-native/icons/library";
import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  BrandPanel,
  GroupLabel,
  Logo,
  OptionRow,
  Page,
  PageScroll,
  Surface,
  ThemedText,
  TopBar,
} from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { useOpenPage } from "@/hooks/useOpenPage";
import { space } from "@/theme";

const PAGES = [
  { page: "terms", icon: Scale, tone: "caution" },
  { page: "privacy", icon: ShieldCheck, tone: "good" },
  { page: "credits", icon: Library, tone: "study" },
  { page: "complaints", icon: BookOpenText, tone: "brand" },
] as const;

export function LegalScreen(): ReactElement {
  const { t } = useTranslation("legal");
  const openPage = useOpenPage();
  const goBack = useGoBack();
  return (
    <Page topBar={<TopBar title={t("title")} onBack={goBack} />}>
      <PageScroll>
        <BrandPanel style={styles.hero}>
          <Logo onHero />
          <ThemedText ink="onHero">{t("about")}</ThemedText>
        </BrandPanel>
        <GroupLabel label={t("documents")} />
        <Surface rows>
          {PAGES.map(({ page, ...look }) => (
            <OptionRow
              key={page}
              {...look}
              label={t(`pages.${page}`)}
              onPress={() => openPage(page)}
            />
          ))}
        </Surface>
        <ThemedText variant="small" ink="faint" style={styles.credit}>
          {t("credit")}
        </ThemedText>
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.md },
  credit: { marginTop: space.lg, paddingHorizontal: space.xs },
});

import { paperTags, type Paper } from "@sustento/shared";
import LockOpen from "lucide-react-native/icons/lock-open";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ToneTag } from "@/components/ui";

const ICONS = { bad: TriangleAlert, good: LockOpen, caution: undefined, study: undefined };

/** For a wrapping row. */
export function PaperTags({ paper }: { paper: Omit<Paper, "abstract"> }): ReactElement[] {
  const { t } = useTranslation("evidence");
  return paperTags(paper).map(({ key, tone }) => (
    <ToneTag key={key} tone={tone} icon={ICONS[tone]} label={t(key)} />
  ));
}

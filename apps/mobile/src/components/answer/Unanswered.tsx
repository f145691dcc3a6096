import type { Query } from "@sustento/shared";
import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import FunnelX from "lucide-react-native/icons/funnel-x";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusPanel, Surface, ToneTag, type ActionButtonProps } from "@/components/ui";
import { useAskAgain } from "@/hooks/useAskAgain";
import { filterLabels } from "@/lib/answer/evidence";

export function Unanswered({ query }: { query: Query }): ReactElement | null {
  if (query.status === "no_sources") return <NoSourcesPanel query={query} />;
  return query.status === "failed" ? <FailurePanel query={query} /> : null;
}

function NoSourcesPanel({ query }: { query: Query }): ReactElement {
  const { t } = useTranslation("answer", { keyPrefix: "noSources" });
  const filtered = filterLabels(query.filters).length > 0;
  const unfilter: ActionButtonProps = {
    ...useAskAgain(query, {}),
    look: "tinted",
    icon: FunnelX,
    label: t("unfilter"),
  };
  return (
    <Surface rows>
      <StatusPanel
        tone="caution"
        icon={SearchX}
        title={t("title")}
        body={t(filtered ? "filtered" : "tips")}
        action={filtered ? unfilter : undefined}
      />
    </Surface>
  );
}

function FailurePanel({ query }: { query: Query }): ReactElement {
  const { t } = useTranslation("answer", { keyPrefix: "failed" });
  return (
    <Surface rows>
      <StatusPanel
        tone="bad"
        icon={CircleAlert}
        title={t("title")}
        body={t(query.failure ?? "interrupted")}
      >
        <ToneTag tone="good" icon={Check} label={t("uncharged")} />
      </StatusPanel>
    </Surface>
  );
}

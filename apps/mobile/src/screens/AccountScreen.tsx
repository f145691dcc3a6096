import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccountSummary } from "@/components/account/AccountSummary";
import { DataRows } from "@/components/account/DataRows";
import { SettingsRows } from "@/components/account/SettingsRows";
import { Page, PageScroll, TopBar } from "@/components/ui";

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page topBar={<TopBar title={t("tabs.Account")} />}>
      <PageScroll>
        <AccountSummary />
        <SettingsRows />
        <DataRows />
      </PageScroll>
    </Page>
  );
}

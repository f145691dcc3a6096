import type { ReactElement } from "react";
import { Page, PageScroll, TopBar } from "@/components/ui";

export function LegalScreen(): ReactElement {
  return (
    <Page topBar={<TopBar />}>
      <PageScroll />
    </Page>
  );
}

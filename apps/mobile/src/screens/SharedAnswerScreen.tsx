import type { ReactElement } from "react";
import { Page, PageScroll, TopBar } from "@/components/ui";

export function SharedAnswerScreen(): ReactElement {
  return (
    <Page topBar={<TopBar />}>
      <PageScroll />
    </Page>
  );
}

import type { ReactElement } from "react";
import { Page, PageScroll, TopBar } from "@/components/ui";

export function ChangeEmailScreen(): ReactElement {
  return (
    <Page topBar={<TopBar />}>
      <PageScroll />
    </Page>
  );
}

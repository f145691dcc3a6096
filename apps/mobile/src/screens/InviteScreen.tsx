import { cleanReferralCode } from "@sustento/shared";
import TicketX from "lucide-react-native/icons/ticket-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Invitation } from "@/components/account/Invitation";
import { Page, PageScroll, StatusPanel, TopBar } from "@/components/ui";
import { useGoBack } from "@/hooks/useGoBack";
import { useInviteCheck } from "@/hooks/useInvites";
import type { ScreenProps } from "@/navigation/routes";

export function InviteScreen({ route }: ScreenProps<"Invite">): ReactElement {
  const { t } = useTranslation("account");
  const goBack = useGoBack();
  const code = cleanReferralCode(route.params.code);
  const check = useInviteCheck(code);
  return (
    <Page topBar={<TopBar title={t("invitation.title")} onBack={goBack} />}>
      <PageScroll>
        {check === "malformed" || check === "unknown" ? (
          <StatusPanel
            tone="caution"
            icon={TicketX}
            title={t("invitation.unknownTitle")}
            body={t("invitation.unknownBody")}
            action={{ label: t("invitation.continue"), onPress: goBack }}
          />
        ) : (
          <Invitation key={code} code={code} onDone={goBack} />
        )}
      </PageScroll>
    </Page>
  );
}

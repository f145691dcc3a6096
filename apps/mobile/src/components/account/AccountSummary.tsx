import { useFocusEffect } from "@react-navigation/native";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GroupLabel, ListFailure, LoadingShape, Notice, Surface } from "@/components/ui";
import { useAccount } from "@/hooks/useAccount";
import { useOnline } from "@/hooks/useOnline";
import { space } from "@/theme";
import { EnterInvite } from "./EnterInvite";
import { InviteCard } from "./InviteCard";
import { PlanHero } from "./PlanHero";

export function AccountSummary(): ReactElement {
  const { t } = useTranslation(["account", "common"]);
  const { data: account, isError, isPaused, refetch } = useAccount();
  const online = useOnline();

  // An invite qualifies on someone else's phone, so nothing here would hear of it.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  if (account)
    return (
      <>
        {isError && online && <Notice tone="caution" text={t("stale")} style={styles.stale} />}
        <PlanHero account={account} />
        <GroupLabel label={t("invites.title")} />
        <InviteCard account={account} />
        <EnterInvite offered={account.invitable} />
      </>
    );
  if (isError || isPaused)
    return (
      <Surface>
        <ListFailure title={t("failed")} onRetry={() => void refetch()} />
      </Surface>
    );
  return (
    <View accessible role="progressbar" aria-label={t("common:loading")} style={styles.shapes}>
      <LoadingShape height={192} />
      <LoadingShape height={132} />
    </View>
  );
}

const styles = StyleSheet.create({ stale: { marginBottom: space.md }, shapes: { gap: 40 } });

import { useNavigation } from "@react-navigation/native";
import AtSign from "lucide-react-native/icons/at-sign";
import Download from "lucide-react-native/icons/download";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GroupLabel, OptionRow, Surface } from "@/components/ui";
import { useAccount } from "@/hooks/useAccount";
import { useDeleteAccount, useDownloadData, useSignOut } from "@/hooks/useAccountActions";
import { useOnline } from "@/hooks/useOnline";
import { space } from "@/theme";

export function DataRows(): ReactElement {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const plan = useAccount().data?.plan;
  const download = useDownloadData();
  const deletion = useDeleteAccount();
  const signOut = useSignOut();
  const offline = !useOnline() && { disabled: true, detail: t("data.needsConnection") };
  return (
    <>
      <GroupLabel label={t("data.title")} />
      <Surface rows>
        <OptionRow
          icon={AtSign}
          label={t("changeEmail.title")}
          detail={plan === "free" ? t("changeEmail.becomeStudent") : undefined}
          onPress={() => navigation.navigate("ChangeEmail")}
          {...offline}
        />
        <OptionRow
          icon={Download}
          tone="good"
          label={t("data.download")}
          onPress={download.run}
          {...(download.running && { disabled: true, detail: t("data.preparing") })}
          {...offline}
        />
      </Surface>
      <Surface rows style={styles.exits}>
        <OptionRow
          icon={LogOut}
          tone="neutral"
          chevron={false}
          label={t("signOut.action")}
          onPress={signOut}
        />
        <OptionRow
          icon={Trash}
          tone="bad"
          chevron={false}
          label={t("delete.action")}
          onPress={deletion.run}
          {...(deletion.running && { disabled: true, detail: t("delete.running") })}
          {...offline}
        />
      </Surface>
    </>
  );
}

const styles = StyleSheet.create({ exits: { marginTop: space.xxl } });

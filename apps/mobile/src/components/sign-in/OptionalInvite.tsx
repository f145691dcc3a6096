import Check from "lucide-react-native/icons/check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ToneTag } from "@/components/ui";
import { useInviteCheck } from "@/hooks/useInvites";
import { space } from "@/theme";
import { InviteCodeField } from "./InviteCodeField";

interface Props {
  code: string;
  onChange: (code: string) => void;
}

/** Says what is wrong with a code, but stays out of the form, so that it never blocks a sign-in. */
export function OptionalInvite({ code, onChange }: Props): ReactElement {
  const { t } = useTranslation(["signIn", "validation"]);
  // The stored code follows a moment behind the keys, which would make the cursor jump.
  const [typing, setTyping] = useState<string | null>(null);
  const shown = typing ?? code;
  const check = useInviteCheck(shown);

  function problem(): string | undefined {
    if (check === "unknown") return t("invite.unknown");
    if (check === "malformed" && typing === null && code.trim())
      return t("validation:referral_code_invalid");
  }

  return (
    <InviteCodeField
      autoFocus={!code}
      value={shown}
      onChangeText={(text) => {
        setTyping(text);
        onChange(text);
      }}
      onBlur={() => setTyping(null)}
      problem={problem()}
      trailing={
        check === "known" && (
          <View style={styles.tag}>
            <ToneTag tone="good" icon={Check} label={t("invite.known")} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ tag: { marginRight: space.sm } });

import { inviteBonus, REWARDED_INVITES, type Account } from "@sustento/shared";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ThemedText, ToneTag } from "@/components/ui";
import { radius, space, themedStyles } from "@/theme";

export function InviteProgress({ invites }: Pick<Account, "invites">): ReactElement {
  const { t } = useTranslation("account");
  const styles = useStyles();
  const { qualified, pending, addresses } = invites;
  const standing = [
    qualified < REWARDED_INVITES
      ? t("invites.progress", { count: qualified, most: REWARDED_INVITES })
      : t("invites.full"),
    ...(pending > 0 ? [t("invites.pending", { count: pending })] : []),
  ];
  const invitees = [
    ...addresses.map((address) => address ?? t("invites.deleted")),
    ...(qualified > addresses.length
      ? [t("invites.more", { count: qualified - addresses.length })]
      : []),
  ];
  return (
    <>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: REWARDED_INVITES }, (_, index) => (
          <View key={index} style={[styles.segment, index < qualified && styles.earned]} />
        ))}
      </View>
      {qualified + pending > 0 && (
        <View>
          <View style={styles.standing}>
            <ThemedText variant="smallStrong" ink="neutral">
              {standing.join(" · ")}
            </ThemedText>
            {qualified > 0 && (
              <ToneTag
                tone="good"
                icon={Check}
                label={t("invites.bonus", { queries: inviteBonus(qualified) })}
              />
            )}
          </View>
          {invitees.map((invitee, index) => (
            <ThemedText key={index} variant="small" ink="neutral">
              {invitee}
            </ThemedText>
          ))}
        </View>
      )}
      {(qualified === 0 || pending > 0) && (
        <ThemedText variant="small" ink="faint">
          {t("invites.rule")}
        </ThemedText>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  segments: { flexDirection: "row", gap: 6 },
  segment: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.divider },
  earned: { backgroundColor: colors.good },
  standing: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
  },
}));

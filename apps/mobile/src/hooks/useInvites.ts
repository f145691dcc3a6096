import {
  accountEndpoints,
  authEndpoints,
  referralCodeSchema,
  type Account,
} from "@sustento/shared";
import { skipToken, useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { cacheKeys } from "@/services/cache-keys";
import { showSnack } from "@/stores/snack";
import { useServices, useUserSpace } from "./useServices";

/** `unchecked` lasts while the server has not answered, and must block nothing. */
export function useInviteCheck(typed: string): "malformed" | "unchecked" | "known" | "unknown" {
  const { backend } = useServices();
  const { data: code } = referralCodeSchema.safeParse(typed);
  const { data } = useQuery({
    queryKey: ["invite", code],
    queryFn: code ? () => backend.call(authEndpoints.checkInvite, { code }) : skipToken,
  });
  if (!code) return "malformed";
  if (!data) return "unchecked";
  return data.exists ? "known" : "unknown";
}

export function useAcceptInvite(onAccepted: () => void): UseMutationResult<Account, Error, string> {
  const { t } = useTranslation("account");
  const { api, queryClient } = useUserSpace();
  return useMutation({
    mutationFn: (referralCode) => api.call(accountEndpoints.acceptInvite, { referralCode }),
    onSuccess(account) {
      queryClient.setQueryData(cacheKeys.account, account);
      showSnack({ tone: "good", text: t("invitation.accepted") });
      onAccepted();
    },
  });
}

import { accountEndpoints } from "@sustento/shared";
import { useTranslation } from "react-i18next";
import { isWorthResuming, NO_CODE_YET, requestCode, type CodeWait } from "@/lib/code-wait";
import { cacheKeys } from "@/services/cache-keys";
import { showSnack } from "@/stores/snack";
import { useProgress, type Progress } from "./useProgress";
import { useUserSpace } from "./useServices";

const KEY = "change-email";

interface ChangeEmail {
  attempt: Progress<CodeWait>;
  sendCode(email: string): Promise<void>;
  verifyCode(code: string): Promise<void>;
}

export function useChangeEmail(): ChangeEmail {
  const { t } = useTranslation("account");
  const { api, storage, queryClient } = useUserSpace();
  const attempt = useProgress(KEY, NO_CODE_YET, {
    read: () =>
      storage.read<CodeWait>(KEY).then((wait) => (wait && isWorthResuming(wait) ? wait : null)),
    write: (value) => storage.write([[KEY, value]]),
    remove: () => storage.remove([KEY]),
  });
  return {
    attempt,
    async sendCode(email) {
      const send = (): Promise<unknown> => api.call(accountEndpoints.sendEmailCode, { email });
      await attempt.save(await requestCode(attempt.value, email, send));
    },
    async verifyCode(code) {
      const { email } = attempt.value;
      const account = await api.call(accountEndpoints.changeEmail, { email, code });
      queryClient.setQueryData(cacheKeys.account, account);
      showSnack({ tone: "good", text: t("changeEmail.done", { email: account.email }) });
      await attempt.clear();
    },
  };
}

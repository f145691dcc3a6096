import { authEndpoints, type Admission, type Arrival } from "@sustento/shared";
import { useTranslation } from "react-i18next";
import { NO_CODE_YET, requestCode, type CodeWait } from "@/lib/code-wait";
import { playHaptic } from "@/lib/haptics";
import type { PlatformSignIn } from "@/services/platform-sign-in";
import { hideSnack, showSnack } from "@/stores/snack";
import { useProgress, type Progress } from "./useProgress";
import { useServices, useSession } from "./useServices";

const KEY = "sign-in";

interface Attempt extends CodeWait {
  referralCode: string;
  /** A platform identity that joins the account once this address is proven. */
  link?: { email: string; linkTicket: string };
}

const START: Attempt = { ...NO_CODE_YET, referralCode: "" };

interface SignIn {
  attempt: Progress<Attempt>;
  sendCode(email: string): Promise<void>;
  verifyCode(code: string): Promise<void>;
  continueWith(platform: PlatformSignIn): Promise<"cancelled" | "signed_in" | "code_needed">;
}

export function useSignIn(): SignIn {
  const { t } = useTranslation("signIn");
  const { backend, storage, deviceId } = useServices();
  const session = useSession();
  const attempt = useProgress(KEY, START, {
    read: async () => JSON.parse((await storage.read([KEY]))[0] ?? "null") as Attempt | null,
    write: (value) => storage.write([[KEY, JSON.stringify(value)]]),
    remove: () => storage.remove([KEY]),
  });
  const { value, save } = attempt;

  async function arrival(): Promise<Arrival> {
    return { deviceId: await deviceId(), referralCode: value.referralCode };
  }

  async function enter({ invite, ...credentials }: Admission): Promise<void> {
    await session.signIn(credentials);
    await attempt.clear();
    if (!invite) return playHaptic("success");
    showSnack(
      invite.accepted
        ? { tone: "good", text: invite.message }
        : {
            tone: "caution",
            text: t("invite.refused", { reason: invite.message }),
            action: { label: t("invite.acknowledge"), onPress: hideSnack },
          },
    );
  }

  async function sendCode(email: string): Promise<void> {
    await save(
      await requestCode(value, email, () => backend.call(authEndpoints.sendCode, { email })),
    );
  }

  return {
    attempt,
    sendCode,
    async verifyCode(code) {
      const { email, link } = value;
      const input = { email, code, linkTicket: link?.linkTicket, ...(await arrival()) };
      await enter(await backend.call(authEndpoints.verifyCode, input));
    },
    async continueWith({ provider, authorize }) {
      const proof = await authorize(await backend.call(authEndpoints.nonce, { provider }));
      if (!proof) return "cancelled";
      const input = { provider, ...proof, ...(await arrival()) };
      const reply = await backend.call(authEndpoints.platform, input);
      if (reply.status === "signed_in") await enter(reply);
      else {
        await save({ link: reply });
        await sendCode(reply.email);
      }
      return reply.status;
    },
  };
}

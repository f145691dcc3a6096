import { emailCodeSchema, emailSchema, PAGE_PATHS } from "@sustento/shared";
import { deleteAccountByCode, sendDeletionCode } from "../accounts/delete-account";
import { t } from "../i18n";
import { ApiError } from "../lib/api-error";
import { createRouter } from "../lib/router";
import { deletionPage } from "../pages/deletion-page";
import { sendPage, type Page } from "../pages/layout";
import { messagePage } from "../pages/message-page";
import { readField } from "./support/read-input";

export const deletionPageRoutes = createRouter();

deletionPageRoutes.get(PAGE_PATHS.deleteAccount, (context) =>
  sendPage(context, deletionPage({ step: "address", email: "" })),
);

deletionPageRoutes.post(PAGE_PATHS.deleteAccount, async (context) => {
  const { services, clientAddress } = context.var;
  const form = new URLSearchParams(await context.req.text());
  const typedEmail = form.get("email") ?? "";
  const typedCode = form.get("code");

  async function advance(): Promise<Page> {
    const email = readField(emailSchema, typedEmail);
    if (typedCode === null) {
      await sendDeletionCode(services, { email, clientAddress });
      return deletionPage({ step: "code", email });
    }
    const code = readField(emailCodeSchema, typedCode);
    const outcome = await deleteAccountByCode(services, { email, code, clientAddress });
    return messagePage(
      200,
      t(`pages:deletion.${outcome}.title`),
      t(`pages:deletion.${outcome}.text`),
    );
  }

  const page = await advance().catch((refusal: unknown) => {
    if (!(refusal instanceof ApiError)) throw refusal;
    return deletionPage({
      step: typedCode === null ? "address" : "code",
      email: typedEmail,
      refusal,
    });
  });
  return sendPage(context, page);
});

import type { startTestApi } from "../support/api";

/** Makes users who report receipts of one store. */
export function customersOf(api: Awaited<ReturnType<typeof startTestApi>>, store: string) {
  return async (email?: string) => {
    const user = await api.signIn(email);
    return {
      ...user,
      plan: async () => (await user.get("/account")).body.plan,
      /** The purchase's status, or the code of the refusal. */
      async report(receipt: string | Promise<string>, from = store) {
        const { body } = await user.post("/billing/purchases", {
          store: from,
          receipt: await receipt,
        });
        return body.status ?? body.error.code;
      },
    };
  };
}

import type { Admission, authEndpoints, ParsedInputOf } from "@sustento/shared";
import type { Foundation } from "../services";
import { admit, register } from "./admit";
import { redeemCode } from "./codes/redeem-code";
import { redeemLinkTicket } from "./platform/links";
import { findUserByAddress } from "./users";

export function signInByCode(
  foundation: Foundation,
  { email, code, linkTicket, ...arrival }: ParsedInputOf<typeof authEndpoints.verifyCode>,
  clientAddress: string,
): Promise<Admission> {
  const guess = { email, code, clientAddress, purpose: "sign_in" } as const;
  return redeemCode(foundation, guess, async (tx, proven) => {
    const user = (await findUserByAddress(tx, proven)) ?? (await register(tx, foundation, proven));
    if (linkTicket) await redeemLinkTicket(tx, foundation, user, linkTicket);
    return admit(tx, foundation, user, arrival);
  });
}

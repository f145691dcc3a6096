import { EMAIL_CODE } from "@sustento/shared";

/** The last code asked for, and whether the user is at the step of typing it. */
export interface CodeWait {
  email: string;
  sentAt: number;
  awaitingCode: boolean;
}

export const NO_CODE_YET: CodeWait = { email: "", sentAt: 0, awaitingCode: false };

export function waitForCode(email: string, sentAt = Date.now()): CodeWait {
  return { email, sentAt, awaitingCode: true };
}

export function isWorthResuming({ awaitingCode, sentAt }: CodeWait): boolean {
  return awaitingCode && Date.now() - sentAt < EMAIL_CODE.lastsMinutes * 60_000;
}

export function secondsUntilResend(sentAt: number): number {
  const elapsed = (Date.now() - sentAt) / 1000;
  // A clock that was set back must not hold the button for hours.
  return elapsed < 0 ? 0 : Math.max(0, Math.ceil(EMAIL_CODE.resendAfterSeconds - elapsed));
}

/** Going back and submitting the same address returns to its code, where sending would be refused. */
export async function requestCode(
  last: CodeWait,
  email: string,
  send: () => Promise<unknown>,
): Promise<CodeWait> {
  if (email === last.email && secondsUntilResend(last.sentAt) > 0)
    return waitForCode(email, last.sentAt);
  await send();
  return waitForCode(email);
}

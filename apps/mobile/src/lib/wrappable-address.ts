const ZERO_WIDTH_SPACE = "\u200B";

/** For display: a long address then wraps before its `@` or a dot, not in the middle of a name. */
export function wrappableAddress(email: string): string {
  return email.replace(/@|\.(?=.*@)/g, `${ZERO_WIDTH_SPACE}$&`);
}

// Most tokenizers spend a token on each digit and sign, and split long or accented words.
const PIECE = /[a-z]{1,8}|\S/gi;

/** A text's length in tokens, near enough for budgeting whatever the model. */
export function estimateTokens(text: string): number {
  return text.match(PIECE)?.length ?? 0;
}

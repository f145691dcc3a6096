import type { Query } from "@sustento/shared";

interface Props {
  open: boolean;
  onClose: () => void;
  query: Query;
}

/** Shows the owner what will be public, then makes the link and shares it. */
export function ShareAnswerSheet(_props: Props): null {
  return null;
}

import type { Source } from "@sustento/shared";

interface Props {
  open: boolean;
  onClose: () => void;
  sources: Source[];
  /** The numbers of the sources that start ticked. */
  ticked: number[];
}

export function AddToThesisSheet(_props: Props): null {
  return null;
}

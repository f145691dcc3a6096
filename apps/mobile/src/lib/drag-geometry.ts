/** A row's place along its list, in points. */
export interface Extent {
  y: number;
  height: number;
}

/** A row that is being dragged from one index to another. */
export interface Drag {
  id: string;
  from: number;
  to: number;
  height: number;
}

const EDGE = 72;
const POINTS_PER_MS = 0.5;
const DOUBLING_MS = 1200;
const MOST_BOOST = 12;

/** A row takes a neighbour's place once its leading edge is past that neighbour's middle. */
export function landingIndex(
  held: Extent,
  from: number,
  extentAt: (index: number) => Extent | undefined,
): number {
  function middle(index: number): number {
    const row = extentAt(index);
    return row ? row.y + row.height / 2 : NaN;
  }
  let index = from;
  while (held.y + held.height > middle(index + 1)) index++;
  if (index > from) return index;
  while (held.y < middle(index - 1)) index--;
  return index;
}

/** How many places a row steps aside for the drag: -1, 0 or 1. */
export function stepAside(index: number, { from, to }: Drag): number {
  if (index > from && index <= to) return -1;
  return index < from && index >= to ? 1 : 0;
}

/** From -1 with the finger at the list's top edge to 1 at its bottom; 0 away from both. */
export function edgePull(fingerY: number, listHeight: number): number {
  const depth = Math.min(0, fingerY - EDGE) + Math.max(0, fingerY - (listHeight - EDGE));
  return Math.max(-1, Math.min(1, depth / EDGE));
}

/** In points a millisecond. It builds up, so that a list of hundreds can be crossed. */
export function scrollSpeed(pull: number, pulledForMs: number): number {
  return pull * POINTS_PER_MS * Math.min(MOST_BOOST, 2 ** (pulledForMs / DOUBLING_MS));
}

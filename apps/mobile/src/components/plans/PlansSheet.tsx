export function PlansSheet(): null {
  return null;
}

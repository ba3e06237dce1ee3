export const without = (ids: string[], others: string[]) =>
  ids.filter(id => !others.includes(id));

/** Applies an edit from `seen` to `wanted` to a list that is by now `current`, keeping what others did meanwhile. */
export function mergeEdit(current: string[], seen = current, wanted = seen) {
  const removedMeanwhile = without(seen, current);
  const addedMeanwhile = without(current, [...seen, ...wanted]);
  return [...without(wanted, removedMeanwhile), ...addedMeanwhile];
}

/** A count for every key, from the rows of a GROUP BY, which leaves out those with none. */
export const tally = <Key extends string>(
  keys: readonly Key[],
  groups: { key: Key; count: number }[],
) =>
  Object.fromEntries(
    keys.map(key => [key, groups.find(group => group.key === key)?.count ?? 0]),
  ) as Record<Key, number>;

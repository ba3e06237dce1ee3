export const sum = (values: number[]) =>
  values.reduce((total, value) => total + value, 0);

export const mean = (values: number[]) => sum(values) / (values.length || 1);

/** The value that this share of the values lie below, or 0 if there are none. */
export const quantile = (values: ArrayLike<number>, share: number) =>
  Float64Array.from(values).sort()[Math.round(share * (values.length - 1))] ??
  0;

export const median = (values: ArrayLike<number>) => quantile(values, 0.5);

export const clamp = (value: number, low: number, high: number) =>
  Math.min(high, Math.max(low, value));

/** The whole numbers from `from` up to, but not including, `to`, both rounded. */
export function range(from: number, to: number) {
  const numbers: number[] = [];
  for (let next = Math.round(from); next < Math.round(to); next++) {
    numbers.push(next);
  }
  return numbers;
}

/** Highest merit first. */
export const ranked = <Item>(
  items: readonly Item[],
  merit: (item: Item) => number,
) =>
  items
    .map(item => ({ item, merit: merit(item) }))
    .sort((one, other) => other.merit - one.merit)
    .map(({ item }) => item);

/** The Theil–Sen line through some points, which one stray point does not move. */
export function trendOf(points: { x: number; y: number }[]) {
  const slope = median(
    points.flatMap(one =>
      points
        .filter(other => other.x > one.x)
        .map(other => (other.y - one.y) / (other.x - one.x)),
    ),
  );
  const start = median(points.map(({ x, y }) => y - slope * x));
  return (x: number) => start + slope * x;
}

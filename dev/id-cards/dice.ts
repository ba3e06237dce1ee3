import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** The same throws for the same seed. */
export function diceOf(seed: number) {
  const generator = mersenne(seed);
  const between = (low: number, high: number) =>
    low + uniformFloat64(generator) * (high - low);
  const whole = (low: number, high: number) =>
    Math.floor(between(low, high + 1));
  return {
    between,
    whole,
    around: (spread: number) => between(-spread, spread),
    chance: (share: number) => between(0, 1) < share,
    pick: <Choice>(choices: readonly Choice[]) =>
      choices[whole(0, choices.length - 1)],
    digits: (count: number) => repeat(count, () => whole(0, 9)),
  };
}
export type Dice = ReturnType<typeof diceOf>;

export const repeat = (count: number, make: (place: number) => unknown) =>
  Array.from({ length: count }, (_, place) => make(place)).join('');

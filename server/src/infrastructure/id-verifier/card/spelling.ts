/**
 * How many jamo must change to turn `wanted` into `read`, or into some part of it.
 * Unicode's decomposed form spells a syllable as its two or three jamo.
 */
export function jamoApart(
  wanted: string,
  read: string,
  match: 'whole' | 'part' = 'whole',
) {
  const seen = [...read.normalize('NFD')];
  let costs = Array.from({ length: seen.length + 1 }, (_, place) =>
    match === 'whole' ? place : 0,
  );
  for (const jamo of wanted.normalize('NFD')) {
    const next = [costs[0]! + 1];
    for (const [place, other] of seen.entries()) {
      next.push(
        Math.min(
          costs[place]! + Number(jamo !== other),
          costs[place + 1]! + 1,
          next[place]! + 1,
        ),
      );
    }
    costs = next;
  }
  return match === 'whole' ? costs.at(-1)! : Math.min(...costs);
}

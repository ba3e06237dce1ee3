import type { Contract } from './contracts';

/** Pairs off the entries that match, each at most once, and gives what is left on either side. */
function pairOff<Entry>(
  before: Entry[],
  after: Entry[],
  keyOf: (entry: Entry) => string,
) {
  const removed = [...before];
  const added: Entry[] = [];
  const pairs: [Entry, Entry][] = [];
  for (const entry of after) {
    const at = removed.findIndex(old => keyOf(old) === keyOf(entry));
    const [match] = at < 0 ? [] : removed.splice(at, 1);
    if (match === undefined) {
      added.push(entry);
    } else {
      pairs.push([match, entry]);
    }
  }
  return { removed, added, pairs };
}

/** An item with no `before` is new, and one with no `after` was taken out. */
export interface ItemChange {
  label: string;
  before?: number;
  after?: number;
}

type Items = Pick<Contract['items'][number], 'label' | 'amount'>[];

export function changedItems(before: Items, after: Items): ItemChange[] {
  const left = pairOff(before, after, item => `${item.amount} ${item.label}`);
  const { pairs, added, removed } = pairOff(
    left.removed,
    left.added,
    item => item.label,
  );
  return [
    ...pairs.map(([old, { label, amount }]) => ({
      label,
      before: old.amount,
      after: amount,
    })),
    ...added.map(({ label, amount }) => ({ label, after: amount })),
    ...removed.map(({ label, amount }) => ({ label, before: amount })),
  ];
}

const linesOf = (terms: string) =>
  terms
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);

/** The lines that only one side has. A line that moved is on both, since its place gives it meaning. */
export function changedLines(before: string, after: string) {
  const [old, now] = [linesOf(before), linesOf(after)];
  const removed: string[] = [];
  const added: string[] = [];
  while (old.length + now.length > 0) {
    const toSkipInOld = now[0] === undefined ? old.length : old.indexOf(now[0]);
    const toSkipInNow = old[0] === undefined ? now.length : now.indexOf(old[0]);
    if (toSkipInOld === 0) {
      old.shift();
      now.shift();
    } else if (
      toSkipInNow < 0 ||
      (toSkipInOld > 0 && toSkipInOld < toSkipInNow)
    ) {
      removed.push(...old.splice(0, 1));
    } else {
      added.push(...now.splice(0, 1));
    }
  }
  return { removed, added };
}

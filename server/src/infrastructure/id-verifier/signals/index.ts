import { impossibleDates } from './dates';
import { digitOffLine, patchedDigit } from './digits';
import { greyCopy } from './greyCopy';
import { missingPortrait } from './portrait';
import { reusedPicture } from './reuse';
import type { Signal } from './signal';
import { otherName, specimenMark } from './words';

export const signalsByName = {
  impossibleDates,
  otherName,
  missingPortrait,
  specimenMark,
  greyCopy,
  patchedDigit,
  digitOffLine,
  reusedPicture,
} satisfies Record<string, Signal>;

/** Signals are handed in by name, since a function cannot cross to another thread. */
export type SignalName = keyof typeof signalsByName;

export const everySignal = Object.keys(signalsByName) as SignalName[];

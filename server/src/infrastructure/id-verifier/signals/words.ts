import { jamoApart } from '../card/spelling';
import type { Signal } from './signal';

/** In the surest reading, one jamo of difference is more often a misreading than another person. */
export const otherName: Signal<'name' | 'signerName'> = ({
  name,
  signerName,
}) =>
  name.readings.some(
    (reading, place) =>
      jamoApart(signerName.replace(/\s/g, ''), reading) <=
      (place === 0 ? 1 : 0),
  )
    ? []
    : [{ reason: 'name_mismatch', box: name.box }];

export const specimenMark: Signal<'print'> = ({ print }) =>
  print
    .filter(
      ({ words }) =>
        /견본|SPECIMEN|SAMPLE/i.test(words) ||
        jamoApart('견본', words.replace(/[^가-힣]/g, '')) <= 1,
    )
    .map(({ box }) => ({ reason: 'specimen_mark', box }));

import { ranked } from '../pixels/statistics';
import type { CardKind } from './card';
import { jamoApart } from './spelling';

/** The others carry a number of the same form, so only their titles tell them apart. */
const titles: Record<string, CardKind | 'other'> = {
  주민등록증: 'resident',
  운전면허증: 'licence',
  외국인등록증: 'other',
  거소신고증: 'other',
  청소년증: 'other',
  복지카드: 'other',
  장애인등록증: 'other',
  국가보훈등록증: 'other',
};
const MOST_MISREAD = 0.3;

/** Which document the words above the name announce, allowing for a poor reading. */
export function kindByTitle(heading: string) {
  if (/RESIDENCE|ALIEN|PASSPORT|PERMANENT/i.test(heading)) {
    return 'other';
  }
  const misread = (title: string) =>
    jamoApart(title, heading, 'part') / title.normalize('NFD').length;
  const closest = ranked(Object.keys(titles), title => -misread(title))[0]!;
  return misread(closest) <= MOST_MISREAD ? titles[closest] : undefined;
}

/** For a title that could not be read: the police issue licences, and local governments the cards. */
export function kindByIssuer(issuer: string): CardKind | undefined {
  if (/경찰/.test(issuer)) {
    return 'licence';
  }
  return /구청|시장|군수|지사/.test(issuer) ? 'resident' : undefined;
}

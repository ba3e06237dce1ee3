import { z } from 'zod';
import type { Finding, Signal } from './signal';

/** By the first rear digit. 5 to 8 are foreigners', who may hold a licence. */
const CENTURIES = [18, 19, 19, 20, 20, 19, 19, 20, 20, 18];
const OLDEST_AGE = 120;
// A licence for a moped is given at 16.
const YOUNGEST_AGE = { resident: 17, licence: 16 };

const isDay = (day: string) => z.iso.date().safeParse(day).success;

const birthday = (born: string, age: number) =>
  `${Number(born.slice(0, 4)) + age}${born.slice(4)}`;

/** Dates that cannot be true. With the century covered, they are possible if either century fits. */
export const impossibleDates: Signal<'kind' | 'birth' | 'issue' | 'today'> = ({
  kind,
  birth,
  issue,
  today,
}) => {
  const centuries =
    birth.centuryDigit === undefined
      ? [19, 20]
      : [CENTURIES[birth.centuryDigit]];
  const births = centuries
    .map(century => century + birth.digits.replace(/(..)(..)(..)/, '$1-$2-$3'))
    .filter(born => isDay(born) && born <= today);
  const living = births.filter(born => today < birthday(born, OLDEST_AGE + 1));

  const findings: Finding[] = [];
  if (living.length === 0) {
    findings.push({
      reason: births.length ? 'impossible_age' : 'impossible_birth_date',
      box: birth.box,
    });
  }
  if (!isDay(issue.day) || issue.day > today) {
    findings.push({ reason: 'impossible_issue_date', box: issue.box });
  } else if (
    living.length &&
    living.every(born => issue.day < birthday(born, YOUNGEST_AGE[kind]))
  ) {
    findings.push({ reason: 'issued_too_young', box: issue.box });
  }
  return findings;
};

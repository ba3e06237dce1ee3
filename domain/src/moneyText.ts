const LONGEST = 60;

const HANGUL_DIGITS = '영일이삼사오육칠팔구';
const HANGUL_DIGIT = new RegExp(`[${HANGUL_DIGITS}]`, 'g');

// Korean ledgers write a minus as △, and Korean Windows types ₩ as a backslash.
const MINUS = '([-−–△]|마이너스)?';
const WRAPPED = new RegExp(
  `^${MINUS}(₩|\\\\|krw|일?금)?${MINUS}(.+?)(원정?|won|krw)?$`,
);

const NUMBER = /^(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/;
const GROUPS = /^(?:(.*)조)?(?:(.*)억)?(?:(.*)만)?(.+)?$/;
const GROUP_POWERS = [12, 8, 4, 0];
const PLACES = /^(?:(.*)천)?(?:(.*)백)?(?:(.*)십)?(.+)?$/;
const PLACE_POWERS = [3, 2, 1, 0];

/** `digits` times ten to the `power`. */
interface Term {
  digits: string;
  power: number;
}

/** Splits at each unit. A unit with nothing before it counts once: 천만 is 1천만. */
function split({ digits, power }: Term, units: RegExp, powers: number[]) {
  const parts = units.exec(digits) ?? [];
  return powers.flatMap((unitPower, place): Term[] => {
    const part = parts[place + 1];
    return part === undefined
      ? []
      : [{ digits: part || '1', power: power + unitPower }];
  });
}

/** Null unless each term is whole won and smaller than the unit before it. */
function sumOf(terms: Term[]) {
  let sum = 0;
  let room = Infinity;
  for (const { digits, power } of terms) {
    // Read as 1.1e8, which is exact where 1.1 * 1e8 is not.
    const value = Number(`${digits.replace(/,/g, '')}e${power}`);
    if (!NUMBER.test(digits) || !Number.isInteger(value) || value >= room) {
      return null;
    }
    sum += value;
    room = digits.includes('.') ? 0 : 10 ** power;
  }
  return Number.isSafeInteger(sum) ? sum : null;
}

/** Two numbers with no unit between them: `3 000`, or 이삼천, "two or three thousand". */
const RUN_TOGETHER = new RegExp(
  `[\\d,.]\\s+\\d|\\d\\s*[${HANGUL_DIGITS}]|[${HANGUL_DIGITS}]\\s*[\\d${HANGUL_DIGITS}]`,
);
/** `30.000` is thirty thousand to some and thirty to others. */
const DOTTED_THOUSANDS = /\.\d{3,}$/;
/** In speech `2천5` is 2,500, and to the letter it is 2,005. */
const CLIPPED = /[조억만천백]\d$/;

/**
 * Reads an amount as Koreans write it, or gives null rather than guess.
 * `openEnd` is the part after the last 억 or 조 where neither 만 nor 원 gives its unit.
 */
export function parseMoney(typed: string) {
  const spaced = typed.normalize('NFKC').trim().toLowerCase();
  if (spaced.length > LONGEST || RUN_TOGETHER.test(spaced)) {
    return null;
  }
  // Spreadsheets show a negative amount in brackets.
  const plain = spaced.replace(/\s/g, '').replace(/^\((.*)\)$/, '-$1');
  const [, minusBefore, symbol, minusAfter, number, unit] =
    WRAPPED.exec(plain) ?? [];
  if (!number || (minusBefore && minusAfter)) {
    return null;
  }

  const digits = number.replace(HANGUL_DIGIT, digit =>
    String(HANGUL_DIGITS.indexOf(digit)),
  );
  const saysWon = Boolean(symbol ?? unit);
  if (DOTTED_THOUSANDS.test(digits) || (!saysWon && CLIPPED.test(digits))) {
    return null;
  }
  const terms = split({ digits, power: 0 }, GROUPS, GROUP_POWERS).flatMap(
    group => split(group, PLACES, PLACE_POWERS),
  );
  const size = sumOf(terms);
  if (size === null) {
    return null;
  }

  const signed = (value: number) =>
    (minusBefore ?? minusAfter) && value ? -value : value;
  const unitless =
    saysWon || digits.includes('만')
      ? []
      : terms.filter(({ power }) => PLACE_POWERS.includes(power));
  return { amount: signed(size), openEnd: signed(sumOf(unitless) ?? 0) };
}

import type { Dice } from './dice';
import type { Holder } from './holders';
import { rect, setLetters, setText, type Area, type Type } from './svg';

/** A document's fixed print, and where its number and portrait go. All in millimetres. */
interface Layout {
  print: string[];
  number: { x: number; baseline: number; size: number };
  portrait: Area;
  licenceNumber?: Area[];
}

type Ink = Omit<Type, 'size'>;
type LayOut = (holder: Holder, dice: Dice, ink: Ink) => Layout;

const MARK = '#c22a2a';

// A plain square stands where a real card has its issuer's seal.
const sealPlace = (x: number, y: number) =>
  rect({ x, y, width: 7, height: 7 }, '#d0303055', 0.6);

const withPortraitAtRight =
  (title: string, subtitle = ''): LayOut =>
  (holder, dice, ink) => {
    const x = dice.between(5.5, 8.5);
    const drop = dice.around(1);
    const line = (
      text: string,
      left: number,
      baseline: number,
      size: number,
      spacing = 0,
    ) => setText(text, left, baseline + drop, { ...ink, size, spacing });
    const [year, month, day] = holder.issued.split('-');
    const issued = dice.pick([
      `${year}. ${+month}. ${+day}.`,
      `${year}.${+month}.${+day}.`,
      `${year}. ${month}. ${day}`,
    ]);
    const name = dice.chance(0.85)
      ? `${holder.name}${dice.pick(['', ' '])}(${holder.hanja})`
      : holder.name;
    const small = dice.between(2.6, 3);
    return {
      print: [
        line(
          title,
          x + dice.between(2, 7),
          9.5,
          dice.between(4.6, 5.8),
          dice.between(0, 0.35),
        ),
        line(subtitle, x + 4, 12.8, 2.2),
        line(
          name,
          x + dice.between(0, 2),
          18,
          dice.between(3.8, 4.6),
          dice.between(0, 0.1),
        ),
        line(holder.address[0], x - 1, 31, small),
        line(holder.address[1], x - 1, 35, small),
        line(issued, dice.between(27, 33), 44.5, dice.between(3, 3.6)),
        sealPlace(dice.between(64, 70), 44),
        line(holder.issuer, dice.between(17, 23), 49.8, dice.between(3.6, 4.1)),
        setText('견본', 4, 44, { ...ink, size: 4.5, fill: MARK }),
      ],
      number: { x, baseline: 24.5 + drop, size: dice.between(3.7, 4.5) },
      portrait: {
        x: dice.between(57, 59.5),
        y: dice.between(5.5, 9),
        width: 23,
        height: dice.between(27, 30),
      },
    };
  };

const licence: LayOut = (holder, dice, ink) => {
  const x = dice.between(30.5, 33);
  const drop = dice.around(0.7);
  const line = (text: string, left: number, baseline: number, size: number) =>
    setText(text, left, baseline + drop, { ...ink, size });
  const older = holder.issued < '2014-07';
  const number = setLetters(
    `${older ? `${holder.region} ` : `${dice.whole(11, 26)}-`}${holder.issued.slice(2, 4)}-${dice.digits(6)}-${dice.digits(2)}`,
    x,
    13 + drop,
    { ...ink, size: dice.between(4.1, 4.9) },
  );
  const renewal = Number(holder.issued.slice(0, 4)) + 10;
  return {
    print: [
      line(dice.pick(['1종보통', '2종보통', '1종대형 2종소형']), 3.5, 6, 2.7),
      line('자동차운전면허증', x - 1, 7, 3.7),
      line("(Driver's License)", x + 29.5, 7, 2.4),
      ...number.map(letter => letter.svg),
      line(holder.name, x, 18, dice.between(3.1, 3.7)),
      line(holder.address[0], x, 26.8, 2.7),
      line(holder.address[1], x, 30.3, 2.7),
      line(
        `${dice.pick(['적성검사', '갱신기간'])} : ${renewal}.01.01.`,
        x,
        36,
        2.8,
      ),
      line(`~ ${renewal}.12.31.`, x + 11, 39.8, 2.8),
      line(`${dice.digits(1)}K${dice.digits(2)}XA`, 72, 43.5, 2.2),
      line(`${holder.issued.replaceAll('-', '.')}.`, x - 1, 50, 2.9),
      sealPlace(76, 45),
      line(
        `${holder.region}${holder.issued < '2021' ? '지방' : ''}경찰청장`,
        x + 19,
        50,
        3.4,
      ),
      setText('견본', 4, 11.5, { ...ink, size: 3.8, fill: MARK }),
    ],
    number: { x, baseline: 22.6 + drop, size: dice.between(3.1, 3.7) },
    portrait: {
      x: dice.between(3, 4.5),
      y: dice.between(13.5, 15),
      width: 24,
      height: dice.between(30, 32),
    },
    licenceNumber: number.slice(-12),
  };
};

export const layouts = {
  resident: withPortraitAtRight('주민등록증'),
  licence,
  residence: withPortraitAtRight('외국인등록증', 'RESIDENCE CARD'),
  youth: withPortraitAtRight('청소년증'),
};

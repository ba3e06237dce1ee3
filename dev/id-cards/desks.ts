import { repeat, type Dice } from './dice';
import { ellipse, hsl, rect, setText, stroke, type Area } from './svg';

type Surface = (view: Area, dice: Dice, font: string) => string;

const words =
  '공사 견적 자재 도배 타일 욕실 주방 일정 계약 금액 안내 확인 바닥 조명 창호 관리비 고지서 합계 total order 12,500 3층 84㎡ 2024.03.15 02-555-0100'.split(
    ' ',
  );

const prose = (area: Area, dice: Dice, font: string, size: number) =>
  repeat(Math.floor(area.height / (size * 1.8)), row =>
    setText(
      repeat(
        Math.ceil((area.width / size / 3.4) * dice.between(0.6, 1)),
        () => `${dice.pick(words)} `,
      ),
      area.x,
      area.y + (row + 1) * size * 1.8,
      { font, size, fill: '#2a2a2e' },
    ),
  );

const grid = (
  { width, height }: Area,
  step: number,
  colour: string,
  thickness: number,
) =>
  stroke(
    repeat(
      Math.ceil(Math.max(width, height) / step),
      place => `M${place * step} 0V${height}M0 ${place * step}H${width}`,
    ),
    colour,
    thickness,
  );

const anywhere = (view: Area, dice: Dice) =>
  [dice.between(0, view.width), dice.between(0, view.height)] as const;

const flecks = (view: Area, dice: Dice, size: number, colours: string[]) =>
  repeat(2500, () =>
    ellipse(
      ...anywhere(view, dice),
      dice.between(0.2, size),
      dice.between(0.2, size),
      dice.pick(colours),
    ),
  );

const turned = (degrees: number, view: Area, shapes: string) =>
  `<g transform="rotate(${degrees} ${view.width / 2} ${view.height / 2})">${shapes}</g>`;

export const surfaces = {
  plain: (view, dice) =>
    rect(
      view,
      hsl(dice.between(0, 360), dice.between(0, 25), dice.between(10, 96)),
    ),
  wood: (view, dice) =>
    rect(view, hsl(dice.between(20, 38), 42, dice.between(25, 68))) +
    repeat(140, () => {
      const y = dice.between(0, view.height);
      return stroke(
        `M0 ${y}Q${view.width / 2} ${y + dice.around(8)} ${view.width} ${y + dice.around(3)}`,
        dice.pick(['#2a150826', '#ffe8c01c']),
        dice.between(0.15, 1.4),
      );
    }),
  cloth: (view, dice) =>
    rect(view, hsl(dice.between(0, 360), 30, dice.between(25, 75))) +
    grid(view, 1.2, '#00000020', 0.4) +
    grid(view, 24, '#ffffff30', 7),
  page: (view, dice, font) =>
    rect(view, '#f3f2ee') +
    turned(
      dice.pick([0, 90]) + dice.around(25),
      view,
      prose({ ...view, x: 6 }, dice, font, 3.6),
    ),
  granite: (view, dice) =>
    rect(view, hsl(30, 6, dice.between(30, 82))) +
    flecks(view, dice, 1.2, ['#00000050', '#ffffff60', '#8a6a5050']),
  tiles: (view, dice) =>
    rect(view, hsl(dice.between(0, 360), 15, dice.between(60, 92))) +
    turned(
      dice.around(12),
      view,
      grid(view, dice.between(30, 60), '#6b665f', 1.8),
    ),
  cuttingMat: (view, dice) =>
    rect(view, hsl(dice.pick([155, 210]), 50, 28)) +
    grid(view, 10, '#ffffff90', 0.25) +
    grid(view, 50, '#f3e37a', 0.5),
  leather: (view, dice) =>
    rect(view, hsl(dice.between(0, 30), 35, dice.between(10, 35))) +
    flecks(view, dice, 0.7, ['#00000030', '#ffffff14']),
  ledger: (view, dice, font) =>
    rect(view, '#efeadb') +
    turned(
      dice.around(180),
      view,
      grid(view, 21.6, '#4a6a9a', 0.25) +
        prose({ ...view, x: 3 }, dice, font, 4),
    ),
} satisfies Record<string, Surface>;

const slip =
  (width: number, height: number, colour: string) =>
  (dice: Dice, font: string) =>
    rect({ x: 0, y: 0, width, height }, colour) +
    prose(
      { x: 4, y: 2, width: width - 16, height: height - 6 },
      dice,
      font,
      dice.between(2.8, 4.5),
    );

const things: ((dice: Dice, font: string) => string)[] = [
  dice =>
    stroke('M0 0H130', hsl(dice.between(0, 360), 60, 35), 8) +
    stroke('M5 -1.5H120', '#ffffff55', 1.2),
  () => ellipse(0, 0, 12, 12, '#8d8d88') + ellipse(0, 0, 10.5, 10.5, '#b9b9b2'),
  () => ellipse(0, 0, 40, 40, '#ecebe6') + ellipse(0, 0, 34, 34, '#3a2314'),
  slip(50, 50, '#f7e76a'),
  slip(58, 90, '#fafafa'),
  slip(90, 50, '#f1efe8'),
];

/** A surface with pens, coins, cups, notes, receipts and business cards lying on it. */
export const drawDesk = (
  surface: keyof typeof surfaces,
  view: Area,
  dice: Dice,
  font: string,
) =>
  surfaces[surface](view, dice, font) +
  repeat(
    dice.whole(0, 4),
    () =>
      `<g transform="translate(${anywhere(view, dice)}) rotate(${dice.around(180)})">${dice.pick(things)(dice, font)}</g>`,
  );

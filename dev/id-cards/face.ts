import { repeat, type Dice } from './dice';
import type { Holder } from './holders';
import { layouts } from './layouts';
import { drawPortrait } from './portrait';
import { ellipse, hsl, rect, setLetters, stroke, type Area } from './svg';

export const CARD = { x: 0, y: 0, width: 85.6, height: 54 };

export interface Face {
  kind: keyof typeof layouts;
  holder: Holder;
  font: string;
  /** How many of the last digits lie under a slip of paper or tape. */
  covered: number;
  portrait: 'shaded' | 'flat' | 'none';
  edit?: 'patch' | 'shift';
}

function spanOf(areas: Area[], margin = 0): Area {
  const x = Math.min(...areas.map(area => area.x));
  const y = Math.min(...areas.map(area => area.y)) - margin;
  return {
    x,
    y,
    width: Math.max(...areas.map(area => area.x + area.width)) - x,
    height: Math.max(...areas.map(area => area.y + area.height)) + margin - y,
  };
}

/** A pale wash with loose curves and discs: a busy ground, but no real card's pattern. */
function drawGround(dice: Dice) {
  const hue = dice.pick([35, 48, 95, 170, 205, 345]) + dice.around(10);
  const wash = (turn: number) =>
    hsl(hue + turn + 360, dice.between(22, 55), dice.between(80, 90));
  const height = () => dice.between(-10, 64);
  return `<linearGradient id="wash" x2="1" y2="${dice.between(0, 1)}">
      <stop stop-color="${wash(0)}"/><stop offset="1" stop-color="${wash(dice.around(70))}"/>
    </linearGradient>
    ${rect(CARD, 'url(#wash)')}
    <g opacity="${dice.between(0.08, 0.2)}">
      ${repeat(3, () => ellipse(dice.between(0, 85), height(), 14, 14, hsl(dice.between(0, 360), 50, 70)))}
      ${repeat(40, () => stroke(`M0 ${height()}C30 ${height()} 55 ${height()} 86 ${height()}`, hsl(hue + 40, 45, 45), 0.12))}
    </g>`;
}

/** The card as SVG, and the places that a kept copy must hide. */
export function drawFace(face: Face, dice: Dice) {
  const { holder, covered } = face;
  const ink = { font: face.font, fill: hsl(220, 8, dice.between(6, 20)) };
  const layout = layouts[face.kind](holder, dice, ink);
  const { x, baseline, size } = layout.number;
  const number = setLetters(
    `${holder.born.replaceAll('-', '').slice(2)}-${holder.rearDigits}`,
    x,
    baseline,
    { ...ink, size, spacing: dice.between(0, 0.06) },
  );

  const edited = number[dice.whole(0, 5)];
  const shift = dice.pick([-0.15, 0.15]) * edited.height;
  if (face.edit === 'patch') {
    edited.svg =
      rect(spanOf([edited], edited.height * 0.15), 'white') + edited.svg;
  } else if (face.edit === 'shift') {
    edited.svg = `<g transform="translate(0 ${shift})">${edited.svg}</g>`;
  }

  const slip = spanOf(number.slice(-covered), dice.between(0.5, 1.1));
  slip.width += dice.between(0.5, 4);
  const slipColour = dice.pick([
    '#fbfbf8',
    '#f7e76a',
    '#f5a9c0',
    '#202226',
    '#b98d5c',
    '#7fb7e6',
  ]);

  const shapes = [
    drawGround(dice),
    face.portrait === 'none'
      ? ''
      : drawPortrait(layout.portrait, dice, face.portrait === 'flat'),
    ...layout.print,
    ...number.map(letter => letter.svg),
    covered ? rect(slip, slipColour) : '',
  ];
  return {
    svg: `<clipPath id="card">${rect(CARD, 'black', 3)}</clipPath><g clip-path="url(#card)">${shapes.join('')}</g>`,
    secrets: [number.slice(-7), layout.licenceNumber]
      .filter(Boolean)
      .map(letters => spanOf(letters)),
  };
}

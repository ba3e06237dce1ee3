import { repeat, type Dice } from './dice';
import { ellipse, hsl, rect, stroke, type Area } from './svg';

/** A figure that is nobody's face: shaded and grainy like a photo, or in flat colours like an icon. */
export function drawPortrait(
  { x, y, width, height }: Area,
  dice: Dice,
  flat: boolean,
) {
  const gradients: string[] = [];
  const tone = (
    hue: number,
    saturation: number,
    lightness: number,
    fall: number,
  ) => {
    if (flat) {
      return hsl(hue, saturation, lightness);
    }
    const id = `tone${gradients.length}`;
    gradients.push(
      `<radialGradient id="${id}" cx="${dice.between(0.35, 0.65)}" cy="0.4" r="0.65">
        <stop stop-color="${hsl(hue, saturation, lightness)}"/>
        <stop offset="1" stop-color="${hsl(hue, saturation * 0.8, lightness - fall)}"/>
      </radialGradient>`,
    );
    return `url(#${id})`;
  };
  const skin = tone(
    dice.between(18, 30),
    dice.between(35, 60),
    dice.between(70, 82),
    26,
  );
  const hair = tone(25, 15, dice.pick([22, 26, 30, 55]), 18);
  const figure = [
    rect(
      { x: 0, y: 0, width: 35, height: 45 },
      tone(210, dice.between(0, 45), dice.between(78, 97), 5),
    ),
    ellipse(17.5, 18, dice.between(10.5, 13), dice.between(13, 16), hair),
    ellipse(
      17.5,
      47,
      19,
      12,
      tone(dice.between(0, 360), dice.between(0, 45), dice.between(25, 75), 18),
    ),
    rect({ x: 13.5, y: 28, width: 8, height: 10 }, skin, 3),
    ellipse(17.5, 21, dice.between(8.3, 9.6), 11.5, skin),
    ellipse(17.5 + dice.around(2), 10.5, 9, dice.between(3.5, 5), hair),
  ];
  const shading = [
    ellipse(13.7, 20, 2, 0.9, '#30201888'),
    ellipse(21.3, 20, 2, 0.9, '#30201888'),
    stroke('M17.5 21v4', '#50302030', 1.6),
    stroke('M15 28h5', '#90404070', 1.1),
    repeat(500, () =>
      ellipse(
        dice.between(0, 35),
        dice.between(0, 45),
        0.35,
        0.35,
        dice.pick(['#00000012', '#ffffff12']),
      ),
    ),
  ];
  return `<svg x="${x}" y="${y}" width="${width}" height="${height}" viewBox="0 0 35 45" preserveAspectRatio="none">
    ${[...gradients, ...figure, ...(flat ? [] : shading)].join('')}</svg>`;
}

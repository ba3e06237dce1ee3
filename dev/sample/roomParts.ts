import type { Pen, Point } from './perspective';

export const [LEFT, RIGHT, HEIGHT, DEPTH] = [-2.1, 2.1, 2.4, 3];

export type Random = () => number;

export const steps = (from: number, to: number, step: number) =>
  Array.from(
    { length: Math.ceil((to - from) / step - 1e-6) },
    (_, n) => from + n * step,
  );
export const pick = (random: Random, choices: string[]) =>
  choices[Math.floor(random() * choices.length)];

export function shell(pen: Pen, wall: string, floor: string, ceiling = wall) {
  pen.upright(wall, LEFT - 9, RIGHT + 9, -9, 9);
  pen.side('#00000016', LEFT, 0, HEIGHT, 0, DEPTH);
  pen.side('#0000000c', RIGHT, 0, HEIGHT, 0, DEPTH);
  pen.level(floor, LEFT, RIGHT, 0, DEPTH);
  pen.level(ceiling, LEFT, RIGHT, 0, DEPTH, HEIGHT);
  pen.level('#ffffff22', LEFT, RIGHT, 0, DEPTH, HEIGHT);
}

export function cityWindow(
  pen: Pen,
  random: Random,
  from = -1.3,
  to = 1.3,
  sill = 0.6,
) {
  pen.upright('#fbfbfa', from - 0.07, to + 0.07, sill - 0.07, 2.17);
  pen.upright('#c9e2f5', from, to, sill, 2.1);
  for (const x of steps(from, to - 0.3, 0.36)) {
    pen.upright(
      pick(random, ['#aec6da', '#b9cfe0', '#9fb9cf']),
      x,
      x + 0.3,
      sill,
      sill + (2.1 - sill) * (0.2 + random() * 0.45),
    );
  }
  pen.upright(
    '#fbfbfa',
    (from + to) / 2 - 0.03,
    (from + to) / 2 + 0.03,
    sill,
    2.1,
  );
  pen.face(
    '#ffffff2a',
    [from, 0, 0.3],
    [to, 0, 0.3],
    [to + 0.5, 0, 1.7],
    [from + 0.5, 0, 1.7],
  );
}

export function oakFloor(pen: Pen, random: Random, wall = '#f2eee7') {
  shell(pen, wall, '#a98457', '#f8f6f2');
  for (const x of steps(LEFT, RIGHT, 0.15)) {
    const joint = 0.4 + random() * 1.6;
    for (const [near, far] of [
      [0, joint],
      [joint + 0.01, DEPTH],
    ]) {
      pen.level(
        pick(random, ['#d2ad7c', '#c9a270', '#d8b688', '#cfa977']),
        x,
        x + 0.146,
        near,
        far,
      );
    }
  }
  for (const x of [-1.3, -0.05, 1.2]) {
    pen.level('#ffedb8', x, x + 0.12, 0.9, 1.02, HEIGHT);
  }
}

export function concrete(pen: Pen, random: Random) {
  shell(pen, '#b8b5ae', '#97938c', '#a5a29c');
  for (const x of steps(LEFT, RIGHT - 0.6, 0.25)) {
    const y = random() * 1.8;
    pen.upright(
      pick(random, ['#ffffff14', '#0000000d']),
      x,
      x + 0.6,
      y,
      y + 0.2 + random() * 0.4,
    );
  }
  cityWindow(pen, random);
}

export function ladder(pen: Pen, x: number) {
  for (const z of [0.6, 1.3]) {
    pen.line(
      '#dfe3e6',
      9,
      [x, 0, z],
      [x + 0.06, 1.4, 0.95],
      [x + 0.4, 1.4, 0.95],
      [x + 0.46, 0, z],
    );
  }
  steps(0.3, 1.3, 0.28).forEach(y =>
    pen.line(
      '#c4cace',
      8,
      [x + 0.03, y, 1.3 - y / 4],
      [x + 0.43, y, 1.3 - y / 4],
    ),
  );
}

export function plant(pen: Pen, random: Random, x: number, z: number) {
  for (const lean of steps(-0.35, 0.36, 0.1)) {
    const top = 0.9 + random() * 0.5;
    pen.face(
      pick(random, ['#55795a', '#6a8f68']),
      [x, 0.3, z],
      [x + lean - 0.07, top - 0.25, z],
      [x + lean, top, z],
      [x + lean + 0.07, top - 0.25, z],
    );
  }
  pen.box('#d9d2c5', [x - 0.15, 0, z - 0.15], [0.3, 0.38, 0.3]);
}

export function pendant(pen: Pen, x: number, z: number) {
  pen.line('#33373c', 3, [x, HEIGHT, z], [x, 1.9, z]);
  pen.face(
    '#c9a25a',
    [x - 0.03, 1.92, z],
    [x + 0.03, 1.92, z],
    [x + 0.13, 1.76, z],
    [x - 0.13, 1.76, z],
  );
}

/** A top on four thin legs: a desk, a table or a stool. */
export function table(
  pen: Pen,
  top: string,
  [x, y, z]: Point,
  width: number,
  depth: number,
) {
  for (const legZ of [z + 0.04, z + depth - 0.04]) {
    [x + 0.04, x + width - 0.04].forEach(legX =>
      pen.line('#33373c', 6, [legX, 0, legZ], [legX, y, legZ]),
    );
  }
  pen.box(top, [x, y, z], [width, 0.04, depth]);
}

export function squareFloor(
  pen: Pen,
  random: Random,
  size: number,
  shades: string[],
) {
  for (const x of steps(LEFT, RIGHT, size)) {
    steps(0, DEPTH, size).forEach(z =>
      pen.level(pick(random, shades), x, x + size - 0.01, z, z + size - 0.01),
    );
  }
}

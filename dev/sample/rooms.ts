import sharp from 'sharp';
import { penAt, seeded, type Pen } from './perspective';
import {
  cityWindow,
  concrete,
  DEPTH,
  HEIGHT,
  ladder,
  LEFT,
  oakFloor,
  pendant,
  pick,
  plant,
  RIGHT,
  shell,
  squareFloor,
  steps,
  table,
  type Random,
} from './roomParts';

const scenes = {
  covered(pen, random) {
    shell(pen, '#e4dbc6', '#7fa8cf', '#ece6d8');
    cityWindow(pen, random);
    steps(LEFT + 0.7, RIGHT, 0.9).forEach(x =>
      pen.level('#e8c84a', x, x + 0.05, 0, DEPTH),
    );
    pen.box('#c39a66', [0.9, 0, 0.6], [0.6, 0.45, 0.5]);
  },
  stripped(pen, random) {
    concrete(pen, random);
    steps(-1.9, -0.7, 0.42).forEach(x =>
      pen.box('#ded3b4', [x, 0, 0.2], [0.38, 0.5 + random() * 0.15, 0.35]),
    );
    for (const z of steps(0.6, 1.8, 0.04)) {
      pen.box(
        pick(random, ['#aaa69e', '#c4beb2', '#a97c62']),
        [random() * 2.4 - 0.7, 0, z],
        [0.06 + random() * 0.2, 0.02 + random() * 0.08, 0.1],
      );
    }
  },
  plumbing(pen, random) {
    shell(pen, '#b4b2ad', '#4f8a7c');
    pen.upright('#5c9889', LEFT, RIGHT, 0, 1.2);
    [LEFT, RIGHT].forEach(x => pen.side('#528a7c', x, 0, 1.2, 0, DEPTH));
    for (const x of [-1.1, 0.2 + random()]) {
      pen.line('#c8503f', 9, [LEFT, 2.1, 0], [x, 2.1, 0], [x, 0.7, 0]);
      pen.line(
        '#3f73b8',
        9,
        [LEFT, 2, 0],
        [x + 0.18, 2, 0],
        [x + 0.18, 0.7, 0],
      );
      pen.box('#d5d7d8', [x, 0, 0.25], [0.14, 0.22, 0.14]);
    }
  },
  wiring(pen, random) {
    concrete(pen, random);
    for (const x of [-1.85, -1.6, 1.7]) {
      const y = 0.35 + random() * 0.8;
      pen.line(
        pick(random, ['#d8742f', '#30343a']),
        6,
        [x * 0.3, HEIGHT, 1.8],
        [x, HEIGHT, 0],
        [x, y, 0],
      );
      pen.box('#e9e9e6', [x - 0.07, y - 0.1, 0], [0.14, 0.12, 0.03]);
    }
    ladder(pen, random() - 0.6);
  },
  framing(pen, random) {
    concrete(pen, random);
    for (const z of steps(0.05, DEPTH, 0.4)) {
      pen.line(
        '#ddb87f',
        9 + z * 5,
        [LEFT, 0, z],
        [LEFT, HEIGHT, z],
        [RIGHT, HEIGHT, z],
        [RIGHT, 0, z],
      );
    }
    steps(LEFT + 0.45, RIGHT, 0.45).forEach(x =>
      pen.level('#d0a86c', x, x + 0.05, 0, DEPTH, HEIGHT),
    );
    steps(0, 0.2, 0.05).forEach(y =>
      pen.box('#e2c28e', [-1.5 + random() * 0.08, y, 0.7], [1.5, 0.04, 0.8]),
    );
    ladder(pen, 0.5 + random() * 0.6);
  },
  tiling(pen, random) {
    shell(pen, '#c9c6bf', '#b9b5ad', '#eeeeea');
    for (const x of steps(LEFT, RIGHT, 0.3)) {
      steps(0, x < 0.6 ? HEIGHT : 0.6 + random(), 0.6).forEach(y =>
        pen.upright(
          pick(random, ['#a9c0b8', '#b2c8c0', '#a1b9b1']),
          x,
          x + 0.29,
          y,
          y + 0.59,
        ),
      );
      steps(0, DEPTH, 0.3).forEach(z =>
        pen.level(
          pick(random, ['#e3dfd6', '#dcd8ce']),
          x,
          x + 0.29,
          z,
          z + 0.29,
        ),
      );
    }
    pen.upright('#e3eef3', -1.3, -0.3, 1.15, 1.95);
    pen.box('#b58c5e', [-1.3, 0.35, 0], [1, 0.42, 0.45]);
    pen.box('#fafafa', [-1.1, 0.77, 0.05], [0.6, 0.12, 0.38]);
    pen.box('#c39a66', [0.9, 0, 0.7], [0.6, 0.25, 0.35]);
  },
  painting(pen, random) {
    shell(pen, '#efebe3', '#cbb897', '#f6f4ef');
    pen.upright(
      pick(random, ['#b7c4b1', '#d8c3b0']),
      LEFT,
      -0.6 + random() * 0.6,
      0,
      HEIGHT,
    );
    cityWindow(pen, random, 0.3, 1.7, 0.9);
    ladder(pen, -1.2 + random() * 0.5);
    [0.3, 0.68].forEach(x =>
      pen.box('#e8ebee', [x, 0, 0.9 + x / 2], [0.26, 0.32, 0.26]),
    );
  },
  floored(pen, random) {
    oakFloor(pen, random);
    cityWindow(pen, random, -1.5, 1.5, 0.2);
  },
  kitchen(pen, random) {
    const doors = pick(random, ['#7f9585', '#51647a', '#c9bda9']);
    oakFloor(pen, random);
    pen.upright('#e2ded5', -1.3, RIGHT, 0.85, 1.55);
    pen.box('#d5d9dc', [LEFT, 0, 0], [0.78, 2.25, 0.6]);
    pen.box(doors, [-1.3, 0, 0], [3.4, 0.85, 0.6]);
    pen.box('#faf8f4', [-1.3, 0.85, 0], [3.4, 0.04, 0.63]);
    pen.box('#fbfaf7', [-1.3, 1.55, 0], [3.4, 0.7, 0.33]);
    for (const x of steps(-0.73, RIGHT - 0.1, 0.57)) {
      pen.line('#00000030', 2, [x, 0.04, 0.6], [x, 0.84, 0.6]);
      pen.line('#00000020', 2, [x, 1.55, 0.33], [x, 2.25, 0.33]);
    }
    pen.level('#22262b', -0.9, -0.3, 0.1, 0.52, 0.89);
    pen.line(
      '#70767c',
      7,
      [1.1, 0.89, 0.15],
      [1.1, 1.24, 0.15],
      [0.95, 1.24, 0.3],
      [0.95, 1.16, 0.3],
    );
    pen.box('#b68d5d', [-0.5, 0, 1.2], [1.5, 0.72, 0.45]);
    pen.box('#faf8f4', [-0.55, 0.72, 1.15], [1.6, 0.04, 0.58]);
    [-0.1, 0.6].forEach(x => pendant(pen, x, 1.4));
  },
  living(pen, random) {
    const fabric = pick(random, ['#9aa9b5', '#c4a58a', '#8c9c86', '#d9d2c4']);
    oakFloor(pen, random, pick(random, ['#f2eee7', '#e6e9e4', '#efe5da']));
    cityWindow(pen, random, -1.4, 1.4, 0.25);
    [-1.8, 1.3]
      .flatMap(x => steps(x, x + 0.5, 0.0625))
      .forEach((x, fold) =>
        pen.upright(
          fold % 2 ? '#e7dfd0' : '#f3ede1',
          x,
          x + 0.065,
          0.03,
          2.35,
          0.1,
        ),
      );
    pen.side('#fdfcf9', LEFT, 1.2, 1.95, 0.8, 1.5);
    pen.side('#c98e68', LEFT, 1.32, 1.83, 0.92, 1.38);
    pen.level('#ebe5d8', -1.2, 0.9, 0.6, 2);
    plant(pen, random, 1.55, 0.45);
    pen.box('#a87f52', [1.7, 0, 0.8], [0.4, 0.42, 1.3]);
    pen.side('#23272d', RIGHT - 0.04, 0.75, 1.45, 0.9, 2);
    pen.box(fabric, [LEFT, 0, 0.5], [0.28, 0.85, 1.5]);
    [0.5, 1.26].forEach(z =>
      pen.box(fabric, [LEFT + 0.28, 0, z], [0.65, 0.44, 0.74]),
    );
    pen.box('#b68d5d', [-0.55, 0, 1], [0.7, 0.32, 0.6]);
  },
  bedroom(pen, random) {
    const linen = pick(random, ['#8fa3b0', '#b98f73', '#93a089']);
    oakFloor(pen, random, pick(random, ['#e9e2d6', '#dfe4e6']));
    steps(LEFT, 0.7, 0.08).forEach(x =>
      pen.upright('#b68d5d', x, x + 0.07, 0, 1.15),
    );
    cityWindow(pen, random, 0.95, 1.9, 0.8);
    pen.upright('#fdfcf9', -1.1, -0.3, 1.4, 2);
    pen.upright(linen, -1, -0.4, 1.5, 1.9);
    pen.box('#f4f1ea', [0.2, 0, 0], [0.4, 0.45, 0.38]);
    pendant(pen, 0.4, 0.25);
    pen.box('#fbfaf7', [-1.5, 0, 0], [1.6, 0.5, 0.7]);
    [-1.4, -0.65].forEach(x =>
      pen.box('#ece7dc', [x, 0.5, 0.05], [0.65, 0.16, 0.35]),
    );
    pen.box(linen, [-1.53, 0, 0.7], [1.66, 0.53, 1.1]);
    plant(pen, random, 1.7, 0.5);
  },
  office(pen, random) {
    const accent = pick(random, ['#3f5f7f', '#c9794f', '#5d7f6c']);
    shell(pen, '#eef0f1', '#7c838b', '#4a5058');
    squareFloor(pen, random, 0.6, ['#a3a9b0', '#99a0a8']);
    cityWindow(pen, random, -1.9, 1.9, 0.8);
    pen.side(accent, LEFT, 0, HEIGHT, 0, DEPTH);
    pen.side('#fdfdfd', LEFT, 0.95, 1.9, 0.4, 1.7);
    pen.box('#f7f7f5', [1.75, 0, 0.2], [0.35, 1.05, 2]);
    plant(pen, random, 0, 0.25);
    for (const z of [0.3, 1.25]) {
      for (const x of [-1.6, 0.3]) {
        pen.level('#fff8e0', x, x + 1.2, z + 0.2, z + 0.27, 2.25);
        table(pen, '#d8b688', [x, 0.7, z], 1.2, 0.55);
        pen.upright('#23272d', x + 0.57, x + 0.63, 0.74, 0.85, z + 0.15);
        pen.upright('#23272d', x + 0.35, x + 0.85, 0.83, 1.12, z + 0.15);
        table(pen, accent, [x + 0.4, 0.42, z + 0.35], 0.4, 0.38);
        pen.box(accent, [x + 0.4, 0.46, z + 0.7], [0.4, 0.38, 0.04]);
      }
    }
  },
  cafe(pen, random) {
    const counter = pick(random, ['#48665a', '#a85f43', '#3d4a5c']);
    shell(pen, '#ead9c3', '#b9ab98', '#f3eadc');
    squareFloor(pen, random, 0.3, ['#c98e68', '#c2845e', '#d09a76']);
    cityWindow(pen, random, 0.85, 1.95, 0.5);
    for (const y of [1.4, 1.8]) {
      pen.box('#8d6742', [-1.9, y, 0], [2.3, 0.04, 0.2]);
      steps(-1.8, 0.3, 0.22).forEach(x =>
        pen.box(
          pick(random, ['#fbfaf7', '#6b4a32', counter]),
          [x, y + 0.04, 0.04],
          [0.11, 0.1 + random() * 0.12, 0.1],
        ),
      );
    }
    pen.box(counter, [LEFT, 0, 0.5], [2.6, 0.95, 0.5]);
    steps(-2, 0.5, 0.1).forEach(x =>
      pen.line('#00000024', 2, [x, 0.02, 1], [x, 0.94, 1]),
    );
    pen.box('#faf8f4', [LEFT, 0.95, 0.46], [2.65, 0.05, 0.6]);
    pen.box('#b9bec3', [-1.6, 1, 0.55], [0.6, 0.3, 0.35]);
    table(pen, '#d8b688', [1.1, 0.7, 0.6], 0.7, 0.7);
    [-1.4, -0.7, 0, 1.3].forEach(x => {
      pendant(pen, x + 0.15, 0.9);
      table(pen, '#b68d5d', [x, x > 1 ? 0.42 : 0.62, 1.2], 0.3, 0.3);
    });
  },
} satisfies Record<string, (pen: Pen, random: Random) => void>;

export type Scene = keyof typeof scenes;

/** A JPEG of a room at one stage of its refit. The seed moves the camera and picks the colours. */
export function drawRoom(scene: Scene, seed: number) {
  const random = seeded(seed);
  const pen = penAt([
    random() * 1.8 - 0.9,
    1.3 + random() * 0.2,
    3.4 + random() * 0.8,
  ]);
  scenes[scene](pen, random);
  return sharp(Buffer.from(pen.svg())).jpeg({ quality: 85 }).toBuffer();
}

import { buffer } from 'node:stream/consumers';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { create } from 'fontkit';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { bytesOf, faces } from '../../server/src/features/documents/pdf/fonts';
import { sampleFirm } from './cast';

/** In centimetres from the flat's north-west corner. */
type Box = [x: number, y: number, width: number, depth: number];
type Pen = PDFKit.PDFDocument;

export interface Sheet {
  project: string;
  title: string;
  /** The second revision takes in the balcony and adds an island and a dressing room. */
  revision: 1 | 2;
  day: string;
  /** 0 for Korean, 1 for English. */
  side: number;
  lighting?: boolean;
}

const [INK, GREY, RED, OAK, TILE, STONE] = [
  '#1f2937',
  '#6b7280',
  '#dc2626',
  '#f5ead8',
  '#e3edf0',
  '#e9e7e2',
];
const POINTS_PER_CM = 0.68;
// Parsed once for all sheets, since parsing is most of a sheet's cost.
const [regular, bold] = [faces.regular, faces.bold].map(face =>
  create(bytesOf(face)),
);

const roomsOf = (revised: boolean): [string[], string, Box][] => [
  [['침실 2', 'Bedroom 2'], OAK, [0, 0, 300, 300]],
  [['욕실', 'Bath'], TILE, [300, 0, 170, 240]],
  [['', ''], OAK, [160, 240, 310, 220]],
  [['주방·식당', 'Kitchen'], OAK, [470, 0, 330, 460]],
  [
    revised ? ['드레스룸', 'Dressing'] : ['창고', 'Storage'],
    OAK,
    [800, 0, 200, 300],
  ],
  [['부부 욕실', 'En suite'], TILE, [1000, 0, 160, 300]],
  [['현관', 'Entry'], STONE, [0, 300, 160, 160]],
  [['침실 1', 'Bedroom 1'], OAK, [0, 460, 340, 360]],
  [['거실', 'Living room'], OAK, [340, 460, 460, revised ? 360 : 250]],
  [['안방', 'Main bedroom'], OAK, [800, 300, 360, 410]],
  [
    ['발코니', 'Balcony'],
    STONE,
    revised ? [800, 710, 360, 110] : [340, 710, 820, 110],
  ],
];

const furnitureOf = (revised: boolean): Box[] => [
  [14, 14, 90, 200],
  [29, 22, 60, 32],
  [170, 14, 120, 55],
  [14, 606, 100, 200],
  [34, 766, 60, 32],
  [14, 470, 180, 55],
  [310, 14, 150, 70],
  [420, 150, 42, 55],
  [480, 14, 310, 60],
  [730, 74, 60, 110],
  [590, 24, 75, 40],
  [1060, 14, 86, 86],
  [1104, 190, 42, 60],
  [946, 530, 200, 160],
  [1106, 542, 32, 62],
  [1106, 616, 32, 62],
  [350, 480, 85, 215],
  [350, 480, 22, 215],
  [460, 545, 50, 90],
  [755, 500, 36, 180],
  [550, 290, 160, 80],
  ...[570, 645].flatMap((x): Box[] => [
    [x, 268, 45, 18],
    [x, 374, 45, 18],
  ]),
  ...(revised
    ? ([
        [530, 125, 150, 60],
        [810, 14, 180, 55],
        [810, 69, 45, 140],
      ] as Box[])
    : []),
];

const WALLS =
  'M300 0V300H0M300 240H470V0M800 0V820M1000 0V300M800 300H1160M0 460H340V820M800 710H1160';
const windows: Box[] = [
  [90, -9, 150, 18],
  [560, -9, 140, 18],
  [80, 811, 190, 18],
  [390, 811, 360, 18],
  [850, 811, 260, 18],
  [850, 704, 260, 12],
];
/** A hinge, and the angle at which the closed leaf points. */
const doors = [
  [290, 300, 180],
  [400, 240, 180],
  [240, 460, 0],
  [800, 440, 270],
  [960, 300, 180],
  [1000, 200, 270],
  [0, 420, 270],
];

function label(
  pen: Pen,
  text: string,
  x: number,
  y: number,
  size: number,
  color = INK,
) {
  pen.fontSize(size).fillColor(color);
  pen.text(text, x - pen.widthOfString(text) / 2, y, { lineBreak: false });
}

function dimensions(pen: Pen, stops: number[], y: number) {
  stops.forEach((x, place) => {
    const from = stops[place - 1] ?? x;
    pen
      .path(`M${from} ${y}H${x}m0 -8v22m-5 -9l10 -10`)
      .lineWidth(0.8)
      .stroke(GREY);
    if (place > 0) {
      label(
        pen,
        ((x - from) * 10).toLocaleString('en'),
        (from + x) / 2,
        y - 20,
        14,
        GREY,
      );
    }
  });
}

function drawFlat(pen: Pen, { revision, side, lighting }: Sheet) {
  const revised = revision === 2 || lighting;
  const rooms = roomsOf(revised);
  rooms.forEach(([, floor, box]) =>
    pen.rect(...box).fill(lighting ? '#f8fafc' : floor),
  );
  if (!lighting) {
    furnitureOf(revised).forEach(box =>
      pen
        .roundedRect(...box, 4)
        .lineWidth(1.2)
        .fillAndStroke('white', GREY),
    );
  }
  pen.rect(0, 0, 1160, 820).lineWidth(18).stroke(INK);
  pen.path(WALLS).lineWidth(10).stroke(INK);
  for (const [x, y, width, depth] of [
    ...windows,
    ...(revised ? [] : [[345, 704, 450, 12]]),
  ]) {
    pen
      .rect(x, y, width, depth)
      .path(`M${x} ${y + depth / 2}h${width}`)
      .lineWidth(1.2)
      .fillAndStroke('white', INK);
  }
  for (const [x, y, angle] of doors) {
    pen.save().translate(x, y).rotate(angle);
    pen.rect(0, x ? -6 : -10, 75, x ? 12 : 20).fill('white');
    pen.path('M0 0V75A75 75 0 0 0 75 0').lineWidth(1.2).stroke(GREY).restore();
  }
  for (const [names, , [x, y, width, depth]] of rooms.filter(
    ([[name]]) => name,
  )) {
    const [midX, midY] = [x + width / 2, y + depth / 2];
    label(pen.font('bold'), names[side], midX, midY - 20, 18);
    label(
      pen.font('regular'),
      `${((width * depth) / 10_000).toFixed(1)}㎡`,
      midX,
      midY + 2,
      13,
      GREY,
    );
    for (const across of lighting ? [0.2, 0.8] : []) {
      const lampX = x + width * across;
      pen
        .path(`M${lampX} ${y + depth * 0.22}v${depth * 0.56}`)
        .dash(6)
        .lineWidth(1)
        .stroke('#d97706')
        .undash();
      [0.22, 0.78].forEach(down =>
        pen
          .circle(lampX, y + depth * down, 9)
          .fillAndStroke('#fde68a', '#d97706'),
      );
    }
  }
  if (revision === 2) {
    pen
      .roundedRect(517, 112, 176, 86, 14)
      .roundedRect(360, 715, 420, 82, 14)
      .dash(9)
      .lineWidth(2.5)
      .stroke(RED)
      .undash();
    label(pen, ['아일랜드 추가', 'Island added'][side], 605, 146, 15, RED);
    label(pen, ['발코니 확장', 'Balcony taken in'][side], 570, 746, 15, RED);
  }
  dimensions(pen, [0, 300, 470, 800, 1000, 1160], -45);
  dimensions(pen, [0, 1160], -85);
  dimensions(pen.rotate(-90), [-820, -460, -300, 0], -45);
}

function drawTitleBlock(
  pen: Pen,
  { project, title, revision, day, side }: Sheet,
) {
  pen.rect(24, 24, 1142, 794).path('M960 24V818').lineWidth(1.2).stroke(INK);
  pen.font('bold').fontSize(22).fillColor(INK).text(sampleFirm.name, 976, 48);
  pen
    .font('regular')
    .fontSize(10)
    .fillColor(GREY)
    .text(`${sampleFirm.address}\n${sampleFirm.phone}`, 976, 80);
  [
    [['공사명', 'Project'], project],
    [['도면명', 'Drawing'], title],
    [['차수', 'Revision'], String(revision)],
    [['단위', 'Units'], 'mm'],
    [['날짜', 'Date'], day],
  ].forEach(([names, value]: [string[], string], row) => {
    const top = 468 + row * 70;
    pen.path(`M960 ${top}H1166`).lineWidth(0.6).stroke(INK);
    pen
      .font('regular')
      .fontSize(10)
      .fillColor(GREY)
      .text(names[side], 976, top + 12);
    pen
      .font('bold')
      .fontSize(15)
      .fillColor(INK)
      .text(value, 976, top + 32);
  });
}

/** An A3 sheet with the plan of a three-bedroom flat. */
export function planAsPdf(sheet: Sheet) {
  const pen = new PDFDocument({ size: 'A3', layout: 'landscape', margin: 0 });
  pen.registerFont('regular', regular).registerFont('bold', bold);
  drawTitleBlock(pen, sheet);
  drawFlat(pen.translate(120, 165).scale(POINTS_PER_CM), sheet);
  pen.end();
  return buffer(pen);
}

export async function planAsPng(sheet: Sheet) {
  const document = await (
    await PDFiumLibrary.init()
  ).loadDocument(await planAsPdf(sheet));
  const { data, width, height } = await document
    .getPage(0)
    .render({ scale: 2, render: 'bitmap' });
  return sharp(data, { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();
}

export type Point = [x: number, y: number, z: number];

const PICTURE = { width: 1200, height: 900 };
/** Enough pixels for a phone's width. Drawing and storing them is most of the sample firm's cost. */
const SCALE = 0.72;

/** The same numbers, from 0 up to 1, for the same seed. */
export function seeded(seed: number) {
  let state = ((seed + 1) * 7_919_777) % 2_147_483_647;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** An SVG pen for a room, in metres: x to the right, y up, z from the back wall towards the eye. */
export function penAt([eyeX, eyeY, eyeZ]: Point) {
  const shapes: string[] = [];
  const focus = 820;
  const flat = (points: Point[]) =>
    points
      .map(([x, y, z]) => [
        PICTURE.width / 2 + eyeX * 110 + ((x - eyeX) * focus) / (eyeZ - z),
        PICTURE.height * 0.44 - ((y - eyeY) * focus) / (eyeZ - z),
      ])
      .join(' ');
  const face = (fill: string, ...points: Point[]) =>
    shapes.push(`<polygon points="${flat(points)}" fill="${fill}"/>`);

  const pen = {
    face,
    line: (stroke: string, width: number, ...points: Point[]) =>
      shapes.push(
        `<polyline points="${flat(points)}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`,
      ),
    upright: (fill: string, x1, x2, y1, y2, z = 0) =>
      face(fill, [x1, y1, z], [x2, y1, z], [x2, y2, z], [x1, y2, z]),
    level: (fill: string, x1, x2, z1, z2, y = 0) =>
      face(fill, [x1, y, z1], [x2, y, z1], [x2, y, z2], [x1, y, z2]),
    side: (fill: string, x, y1, y2, z1, z2) =>
      face(fill, [x, y1, z1], [x, y1, z2], [x, y2, z2], [x, y2, z1]),
    box(fill: string, [x, y, z]: Point, [width, height, depth]: Point) {
      if (y === 0) {
        pen.level('#00000018', x - 0.05, x + width + 0.05, z, z + depth + 0.08);
      }
      for (const [shade, light] of [
        [fill, fill],
        ['#00000026', '#ffffff30'],
      ]) {
        if (eyeX < x || eyeX > x + width) {
          pen.side(
            shade,
            eyeX < x ? x : x + width,
            y,
            y + height,
            z,
            z + depth,
          );
        }
        pen.level(
          eyeY > y ? light : shade,
          x,
          x + width,
          z,
          z + depth,
          eyeY > y ? y + height : y,
        );
      }
      pen.upright(fill, x, x + width, y, y + height, z + depth);
    },
    svg: () =>
      `<svg xmlns="http://www.w3.org/2000/svg" width="${PICTURE.width * SCALE}" height="${PICTURE.height * SCALE}" viewBox="0 0 ${PICTURE.width} ${PICTURE.height}">${shapes.join('')}</svg>`,
  };
  return pen;
}
export type Pen = ReturnType<typeof penAt>;

export interface Point {
  x: number;
  y: number;
}

/** Clockwise from the top left, as the print reads. */
export type Quad = [Point, Point, Point, Point];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A rectangle about its centre, whose length runs at `angle` radians. */
export interface Bar extends Point {
  angle: number;
  length: number;
  height: number;
}

export const distance = (from: Point, to: Point) =>
  Math.hypot(to.x - from.x, to.y - from.y);

/** The point that lies `along` a bar from its centre and `below` its axis. */
export const fromBar = (
  { x, y, angle }: Bar,
  along: number,
  below = 0,
): Point => ({
  x: x + along * Math.cos(angle) - below * Math.sin(angle),
  y: y + along * Math.sin(angle) + below * Math.cos(angle),
});

/** The reverse of `fromBar`. */
export const toBar = (bar: Bar, { x, y }: Point) =>
  fromBar({ ...bar, x: 0, y: 0, angle: -bar.angle }, x - bar.x, y - bar.y);

/** The part of a bar's axis between two distances from its centre. */
export const stretchOf = (bar: Bar, from: number, to: number): Bar => ({
  ...fromBar(bar, (from + to) / 2),
  angle: bar.angle,
  length: to - from,
  height: bar.height,
});

export const mapQuad = (quad: Quad, move: (corner: Point) => Point) =>
  quad.map(move) as Quad;

export const quadOfBox = ({ left, top, right, bottom }: Box): Quad => [
  { x: left, y: top },
  { x: right, y: top },
  { x: right, y: bottom },
  { x: left, y: bottom },
];

export const quadOfBar = (bar: Bar) =>
  mapQuad(
    quadOfBox({ left: -0.5, top: -0.5, right: 0.5, bottom: 0.5 }),
    ({ x, y }) => fromBar(bar, x * bar.length, y * bar.height),
  );

export const boxAround = (points: Point[]): Box =>
  points.reduce(
    (box, { x, y }) => ({
      left: Math.min(box.left, x),
      top: Math.min(box.top, y),
      right: Math.max(box.right, x),
      bottom: Math.max(box.bottom, y),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );

export const boxOfBar = (bar: Bar) => boxAround(quadOfBar(bar));

/** The smallest bar at this angle that holds the points. */
export function barAround(points: Point[], angle: number): Bar {
  const axes = { x: 0, y: 0, angle, length: 0, height: 0 };
  const { left, top, right, bottom } = boxAround(
    points.map(point => toBar(axes, point)),
  );
  return {
    ...fromBar(axes, (left + right) / 2, (top + bottom) / 2),
    angle,
    length: right - left,
    height: bottom - top,
  };
}

export const encloses = (quad: Quad, { x, y }: Point) =>
  quad.every((from, place) => {
    const to = quad[(place + 1) % 4]!;
    return (to.x - from.x) * (y - from.y) >= (to.y - from.y) * (x - from.x);
  });

/** The matrix of the perspective that takes the unit square to a quad. */
export function perspectiveMatrix([a, b, c, d]: Quad) {
  const skewX = a.x - b.x + c.x - d.x;
  const skewY = a.y - b.y + c.y - d.y;
  const area = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const depthU = (skewX * (d.y - c.y) - skewY * (d.x - c.x)) / area;
  const depthV = (skewY * (b.x - c.x) - skewX * (b.y - c.y)) / area;
  return {
    depthU,
    depthV,
    xu: b.x * (1 + depthU) - a.x,
    xv: d.x * (1 + depthV) - a.x,
    yu: b.y * (1 + depthU) - a.y,
    yv: d.y * (1 + depthV) - a.y,
  };
}

export function perspectiveOnto(quad: Quad) {
  const { xu, xv, yu, yv, depthU, depthV } = perspectiveMatrix(quad);
  const { x, y } = quad[0];
  return (u: number, v: number): Point => {
    const depth = depthU * u + depthV * v + 1;
    return {
      x: (xu * u + xv * v + x) / depth,
      y: (yu * u + yv * v + y) / depth,
    };
  };
}

/** At most this much of a bar, from its start. */
export const startOf = (bar: Bar, length: number) =>
  stretchOf(
    bar,
    -bar.length / 2,
    Math.min(length, bar.length) - bar.length / 2,
  );

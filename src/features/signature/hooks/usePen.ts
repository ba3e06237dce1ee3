import {
  distance,
  MAX_SIGNATURE_POINTS,
  type Signature,
  type Stroke,
} from '@meokjul/domain/signature';
import { useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { createStore } from 'zustand';

/** A finger that has moved less than this is only trembling. */
const LEAST_STEP = 1;

const within = (value: number, limit: number) =>
  Math.round(Math.min(Math.max(value, 0), limit) * 10) / 10;

/** Two stores, so that a moving finger redraws only the stroke under it. */
function createPen(initial: Signature = { width: 1, height: 1, strokes: [] }) {
  const dry = createStore<Signature>(() => initial);
  const wet = createStore<Stroke>(() => []);
  let remainingPoints = MAX_SIGNATURE_POINTS - initial.strokes.flat().length;
  return {
    dry,
    wet,
    touch({ x, y }: { x: number; y: number }) {
      const { width, height } = dry.getState();
      const stroke = wet.getState();
      const last = stroke[stroke.length - 1];
      const point: Stroke[number] = [within(x, width), within(y, height)];
      if (
        remainingPoints > 0 &&
        (!last || distance(point, last) >= LEAST_STEP)
      ) {
        remainingPoints -= 1;
        wet.setState([...stroke, point], true);
      }
    },
    lift() {
      const stroke = wet.getState();
      if (stroke.length > 0) {
        dry.setState(({ strokes }) => ({ strokes: [...strokes, stroke] }));
        wet.setState([], true);
      }
    },
    clear() {
      remainingPoints = MAX_SIGNATURE_POINTS;
      dry.setState({ strokes: [] });
    },
  };
}
export type Pen = ReturnType<typeof createPen>;

export function usePen(initial?: Signature) {
  const [pen] = useState(() => createPen(initial));
  const gesture = usePanGesture({
    // Active from the first movement, so that it wins over scrolling and the swipe back.
    minDistance: 0,
    maxPointers: 1,
    disableReanimated: true,
    onBegin: pen.touch,
    onUpdate: pen.touch,
    onFinalize: pen.lift,
  });
  return { pen, gesture };
}

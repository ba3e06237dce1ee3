import { useColorScheme } from 'react-native';
import palette from './palette.json';

/** `scrim`, `paper` and `ink` are the same in both themes: for photos, documents and signatures. */
export type ColorName = keyof typeof palette.light;

/** Each tone is a pair in the palette: `<tone>-fill` and `on-<tone>`. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const useIsDark = () => useColorScheme() === 'dark';

/** Colour values, for what takes no class name: icons, SVG, gradients and native controls. */
export const usePalette = () => palette[useIsDark() ? 'dark' : 'light'];

/** The tone of every status in the product. */
export const toneOf = {
  planning: 'neutral',
  not_started: 'neutral',
  draft: 'neutral',
  superseded: 'neutral',
  withdrawn: 'neutral',
  received: 'neutral',
  closed: 'neutral',
  contracting: 'info',
  in_progress: 'info',
  consented: 'info',
  id_verified: 'info',
  reviewing: 'info',
  pending: 'info',
  completed: 'success',
  done: 'success',
  signed: 'success',
  approved: 'success',
  accepted: 'success',
  quoted: 'success',
  pass: 'success',
  sent: 'warning',
  rewrite_requested: 'warning',
  open: 'warning',
  suspect: 'warning',
  delayed: 'danger',
  rejected: 'danger',
  declined: 'danger',
  fail: 'danger',
  error: 'danger',
} as const satisfies Record<string, Tone>;

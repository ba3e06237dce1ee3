import type { StageStatus } from '@meokjul/domain/stages';
import type { ColorName } from '../../theme';

/** The colour of a stage's dot and of its bars. */
export const stageColors: Record<StageStatus, ColorName> = {
  not_started: 'outline',
  in_progress: 'primary',
  done: 'success',
  delayed: 'destructive',
};

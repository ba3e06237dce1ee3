import type { Feature } from '../infrastructure/feature';
import { accounts } from './accounts';
import { firm } from './firm';
import { health } from './health';
import { invitations } from './invitations';
import { media, photoKinds } from './media';
import { notifications } from './notifications';
import { projects } from './projects';
import { schedule } from './schedule';
import { workLogs } from './work-logs';

export const features: Feature[] = [
  accounts,
  firm,
  health,
  invitations,
  media({ ...photoKinds }),
  notifications,
  projects,
  schedule,
  workLogs,
];

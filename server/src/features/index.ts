import type { Feature } from '../infrastructure/feature';
import { accountDeletion } from './account-deletion';
import { accounts } from './accounts';
import { appUpdate } from './app-update';
import { chat } from './chat';
import { contracts, supersedeIfSignerRemoved } from './contracts';
import { documents } from './documents';
import { drawingKinds, drawings } from './drawings';
import { extraQuotes } from './extra-quotes';
import { firm } from './firm';
import { health } from './health';
import { idCardKinds, idChecks } from './id-checks';
import { inbox } from './inbox';
import { invitations } from './invitations';
import { documentKinds, photoKinds, media } from './media';
import { notifications } from './notifications';
import { portfolio } from './portfolio';
import { projects } from './projects';
import { quoteRequests } from './quote-requests';
import { schedule } from './schedule';
import { workLogs } from './work-logs';

export const features: Feature[] = [
  accountDeletion,
  accounts,
  appUpdate,
  chat,
  contracts,
  documents,
  drawings,
  extraQuotes,
  firm,
  health,
  idChecks,
  inbox,
  invitations,
  media({ ...photoKinds, ...documentKinds, ...drawingKinds, ...idCardKinds }),
  notifications,
  portfolio,
  projects(supersedeIfSignerRemoved),
  quoteRequests,
  schedule,
  workLogs,
];

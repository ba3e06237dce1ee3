import type { Feature } from '../../infrastructure/feature';
import { routes } from './routes';

export { holdsInvitedAddress, isOpenAt } from './openInvitations';

export const invitations: Feature = { routes };

import { isStaff } from '@meokjul/domain/accounts';
import type { Feature } from '../../infrastructure/feature';
import { routes } from './routes';

export { eraseRequestsOf } from './eraseRequests';
export { readRequests } from './readRequests';

export const quoteRequests: Feature = {
  routes,
  live: hub =>
    hub.onEvent('requests.changed', ({ type, requesterId }) =>
      hub
        .peers()
        .filter(({ actor }) => isStaff(actor) || actor.id === requesterId)
        .forEach(peer => peer.send({ type })),
    ),
};

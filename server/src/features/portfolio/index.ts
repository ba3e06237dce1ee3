import type { Feature } from '../../infrastructure/feature';
import { routes } from './routes';

export { itemsShownTo } from './readItems';

export const portfolio: Feature = {
  routes,
  live: hub =>
    hub.onEvent('portfolio.changed', event =>
      hub.peers().forEach(peer => peer.send(event)),
    ),
};

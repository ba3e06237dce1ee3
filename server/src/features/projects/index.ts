import type { Feature } from '../../infrastructure/feature';
import { live } from './live';
import { routes, type BeforeCustomersChange } from './routes';

export {
  requireProject,
  seesProject,
  viewerOf,
  visibleTo,
  visibleToViewer,
} from './access';
export {
  addCustomers,
  customersOf,
  removeCustomers,
  staffToTell,
  staffToTellIn,
} from './members';
export { openProject } from './saveProject';
export { unreadMessages } from './unreadMessages';

export const projects = (
  beforeCustomersChange: BeforeCustomersChange,
): Feature => ({
  routes: router => routes(router, beforeCustomersChange),
  live,
});

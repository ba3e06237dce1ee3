import type { Feature } from '../../infrastructure/feature';
import { live } from './live';
import { routes } from './routes';

export { requireProject, viewerOf, visibleTo, visibleToViewer } from './access';
export {
  addCustomers,
  customersOf,
  removeCustomers,
  staffToTell,
} from './members';
export { openProject } from './saveProject';

export const projects: Feature = { routes, live };

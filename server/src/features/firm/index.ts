import type { Feature } from '../../infrastructure/feature';
import { routes } from './routes';

export { readFirm } from './profile';

export const firm: Feature = { routes };

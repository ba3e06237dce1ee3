import type { Feature } from '../../infrastructure/feature';
import { routes } from './routes';

export { drawingKinds } from './revisions';

export const drawings: Feature = { routes };

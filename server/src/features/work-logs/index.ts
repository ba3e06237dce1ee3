import type { Feature } from '../../infrastructure/feature';
import { routes } from './routes';

export const workLogs: Feature = { routes };

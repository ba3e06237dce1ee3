import type { Feature } from '../../infrastructure/feature';
import { routes } from './routes';
import { quoteSeal } from './sealQuote';

export const extraQuotes: Feature = { routes, jobs: quoteSeal.jobs };

import type { Feature } from '../../infrastructure/feature';

export const extraQuotes: Feature = {};

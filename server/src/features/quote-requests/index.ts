import type { Feature } from '../../infrastructure/feature';

export const quoteRequests: Feature = {};

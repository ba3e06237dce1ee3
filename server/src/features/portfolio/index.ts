import type { Feature } from '../../infrastructure/feature';

export const portfolio: Feature = {};

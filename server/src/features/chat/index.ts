import type { Feature } from '../../infrastructure/feature';

export const chat: Feature = {};

import type { Feature } from '../../infrastructure/feature';

export const inbox: Feature = {};

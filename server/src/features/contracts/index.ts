import type { Feature } from '../../infrastructure/feature';

export const contracts: Feature = {};

import type { Feature } from '../../infrastructure/feature';

export const accountDeletion: Feature = {};

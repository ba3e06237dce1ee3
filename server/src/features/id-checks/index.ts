import type { Feature } from '../../infrastructure/feature';

export const idChecks: Feature = {};

export const idCardKinds = {};

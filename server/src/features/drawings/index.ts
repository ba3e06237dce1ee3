import type { Feature } from '../../infrastructure/feature';

export const drawings: Feature = {};

export const drawingKinds = {};

import type { Feature } from '../../infrastructure/feature';

export const appUpdate: Feature = {};

export const appUpdateCommands = [];

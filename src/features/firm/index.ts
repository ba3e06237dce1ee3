import type { Screens } from '../../routes';

export const firmScreens: Screens = {};

import type { Screens } from '../../routes';

export const contractScreens: Screens = {};

import type { Screens } from '../../routes';

export const requestScreens: Screens = {};

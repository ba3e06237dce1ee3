import type { Screens } from '../../routes';

export const appUpdateScreens: Screens = {};

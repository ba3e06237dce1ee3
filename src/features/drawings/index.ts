import type { Screens } from '../../routes';

export const drawingScreens: Screens = {};

export const DrawingsTab = () => null;

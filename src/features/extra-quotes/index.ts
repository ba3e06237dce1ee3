import type { Screens } from '../../routes';

export const extraQuoteScreens: Screens = {};

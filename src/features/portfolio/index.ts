import type { Screens } from '../../routes';

export const portfolioScreens: Screens = {};

export const PortfolioScreen = () => null;

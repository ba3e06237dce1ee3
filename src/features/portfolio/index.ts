import type { Screens } from '../../routes';
import { PortfolioFormScreen } from './screens/PortfolioFormScreen';
import { PortfolioItemScreen } from './screens/PortfolioItemScreen';

export { SpaceTypeField } from './components/SpaceTypeField';
export { PortfolioScreen } from './screens/PortfolioScreen';

export const portfolioScreens: Screens = {
  PortfolioItem: () => PortfolioItemScreen,
  PortfolioForm: () => PortfolioFormScreen,
};

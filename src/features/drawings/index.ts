import type { Screens } from '../../routes';
import { DrawingFormScreen } from './screens/DrawingFormScreen';

export { DrawingsTab } from './screens/DrawingsTab';

export const drawingScreens: Screens = { DrawingForm: () => DrawingFormScreen };

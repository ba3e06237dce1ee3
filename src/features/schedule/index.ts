import type { Screens } from '../../routes';
import { StageFormScreen } from './screens/StageFormScreen';
import { StageOrderScreen } from './screens/StageOrderScreen';
import { TemplateScreen } from './screens/TemplateScreen';

export { useSchedule } from './hooks/useSchedule';
export { ScheduleTab } from './screens/ScheduleTab';

export const scheduleScreens: Screens = {
  ScheduleTemplate: () => TemplateScreen,
  StageForm: () => StageFormScreen,
  StageOrder: () => StageOrderScreen,
};

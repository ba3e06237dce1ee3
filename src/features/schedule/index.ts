import type { Screens } from '../../routes';

export const scheduleScreens: Screens = {};

export const ScheduleTab = () => null;

import type { Alerts } from './alerts';

export const createPhoneAlerts = (): Alerts => ({});

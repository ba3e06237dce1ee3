export const browserAlerts = {};

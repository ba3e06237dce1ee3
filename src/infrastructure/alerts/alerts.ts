export interface Alerts {}

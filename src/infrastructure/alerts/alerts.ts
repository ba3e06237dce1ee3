import type { StoreApi } from 'zustand/vanilla';

interface Alert {
  /** A new alert replaces a shown one with the same id. */
  id: string;
  title: string;
  body: string;
  /** What the system's settings call this app's alerts. */
  channelName: string;
  /** Handed back by a tap. No two alerts have the same. */
  payload: string;
}

/** The system's notifications. */
export interface Alerts {
  /** Asks the user, unless the system already has their answer. */
  requestPermission(): Promise<void>;
  isAllowed(): Promise<boolean>;
  /** Does nothing without permission. */
  show(alert: Alert): Promise<void>;
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** The payload of the last tap, also one that launched the app. It waits here until the app clears it. */
  tapped: StoreApi<string | null>;
}

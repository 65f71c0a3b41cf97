import type { Instant } from '../domain/time/types';

export interface AlertPermissions {
  notifications: 'unasked' | 'granted' | 'denied';
  /** Without it, Android may deliver the alert minutes late. */
  exactAlarms: 'granted' | 'denied' | 'not-needed';
}

export interface RestAlert {
  endsAt: Instant;
  /** What is up next. */
  body: string;
}

/** A button on Android's lock-screen countdown. */
export type RestAlertAction = 'extend' | 'skip';

/** The one pending notification for the end of a rest. Calls take effect in the order made. */
export interface RestAlerts {
  /** Replaces any pending alert. A time that has passed only cancels. */
  schedule(alert: RestAlert): Promise<void>;
  /** Removes the pending alert, its countdown, and an alert that is already showing. */
  cancel(): Promise<void>;
  getPermissions(): Promise<AlertPermissions>;
  /** Shows the system's question, unless it has been answered. */
  requestPermission(): Promise<AlertPermissions>;
  openSystemSettings(permission: keyof AlertPermissions): Promise<void>;
}

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
  /** Makes `Date` follow a time zone that changed since launch. That restarts the app: no form may be open. */
  followZoneChange(): Promise<void>;
}

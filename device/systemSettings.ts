export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Null where reminders are exact without asking: iOS, and Android before 12. */
  openExactAlarms: (() => Promise<void>) | null;
}

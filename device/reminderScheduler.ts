/** `undetermined` means that the phone would still show its permission prompt. */
export type ReminderStatus = 'granted' | 'denied' | 'undetermined';

export interface ReminderTap {
  childId: string;
  routineId: string;
}

export interface ReminderContent {
  soundOn: boolean;
  /** Shown in Android's notification settings. */
  channelNames: { withSound: string; silent: string };
  messages: (ReminderTap & { title: string; body: string })[];
}

/** The identifier under which a scheduler holds a reminder. */
export const reminderId = (routineId: string, weekday: number): string => `${routineId}-${weekday}`;

export interface ReminderScheduler {
  requestPermission(): Promise<ReminderStatus>;
  /**
   * Rings weekly on `weekday` (Monday = 1) at `time` ("HH:mm"), in place of any reminder for the same routine
   * and weekday. Gives the phone's identifier, or does nothing and gives null without permission.
   */
  schedule(routineId: string, weekday: number, time: string): Promise<string | null>;
  cancel(ids: string[]): Promise<void>;
  getStatus(): Promise<ReminderStatus>;

  /** How many reminders the phone can hold. */
  capacity: number;
  /** Sets what reminders say and sound like. Comes before `requestPermission` and `schedule`. */
  setContent(content: ReminderContent): Promise<void>;
  listIds(): Promise<string[]>;
  /** Clears the reminders that have already rung from the phone's tray. */
  dismissShown(): Promise<void>;
  /** The tap that launched the app, given once. */
  takeLaunchTap(): ReminderTap | null;
  /** Gives the function that stops listening. */
  onTap(listener: (tap: ReminderTap) => void): () => void;
}

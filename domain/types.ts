import type { Animal, RewardPicture, SceneKey } from './catalog';

/** Milliseconds since the epoch. */
export type Instant = number;
/** "YYYY-MM-DD" on the local calendar. */
export type LocalDate = string;
/** "HH:mm" on the local clock. */
export type WallTime = string;

export const LANGUAGES = ['en', 'nl', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LEAD_MINUTES = [0, 5, 10] as const;

export const ROUTINE_KINDS = ['morning', 'evening', 'other'] as const;
export type RoutineKind = (typeof ROUTINE_KINDS)[number];

export interface Settings {
  language: Language;
  leadMinutes: (typeof LEAD_MINUTES)[number];
  soundOn: boolean;
  gateOn: boolean;
  harderGate: boolean;
  gateUnlockedUntil: Instant | null;
  lastChildId: string | null;
}

export interface Child {
  id: string;
  name: string;
  animal: Animal;
  avatarUri: string | null;
  themeId: number;
  gradientId: number;
  timerStyle: 'ring' | 'bar';
  starBalance: number;
  createdAt: Instant;
  paused: boolean;
  dayOff: LocalDate | null;
}

/** What a child sees and hears of an activity. The scene also stands in for a photo whose file is gone. */
export interface ActivityFace {
  name: string;
  animationKey: SceneKey;
  imageUri: string | null;
  spokenLabel: string | null;
}

export interface ActivityTemplate extends ActivityFace {
  id: string;
  defaultMinutes: number;
  defaultStars: number;
}

export interface RoutineItem {
  id: string;
  templateId: string;
  minutes: number;
  stars: number;
}

/** A routine as the parent edits it. */
export interface RoutinePlan {
  id: string;
  childId: string;
  name: string;
  kind: RoutineKind;
  /** Monday = 1 … Sunday = 64. */
  days: number;
  startTime: WallTime;
  deadline: WallTime | null;
  active: boolean;
  items: RoutineItem[];
}

export interface Routine extends RoutinePlan {
  items: (RoutineItem & ActivityFace)[];
  sortOrder: number;
  /** Switched off by its child's pause, and due to come back with Resume. */
  paused: boolean;
  archived: boolean;
  savedAt: Instant;
  /** The day on which the clock was found to be behind `savedAt`, for as long as it is. */
  rewoundOn: LocalDate | null;
  /** Counts the saves. Unlike `savedAt`, a wrong clock can't put it out of order. */
  revision: number;
}

/** An ItemResult row. */
export interface Step extends ActivityFace {
  id: string;
  runId: string;
  itemId: string | null;
  templateId: string;
  position: number;
  minutes: number;
  stars: number;
  state: 'pending' | 'running' | 'done' | 'skipped';
  startedAt: Instant | null;
  doneAt: Instant | null;
  secondsTaken: number | null;
  starsAwarded: number;
}

export interface RunRecord {
  id: string;
  routineId: string;
  routineRevision: number;
  childId: string;
  date: LocalDate;
  name: string;
  kind: RoutineKind;
  stepCount: number;
  startsAt: Instant;
  /** The last instant that is on time. */
  limitAt: Instant;
  /** The last instant that is not missed. */
  cutoffAt: Instant;
  state: 'notStarted' | 'inProgress' | 'completed' | 'missed';
  startedAt: Instant | null;
  finishedAt: Instant | null;
  onTime: boolean | null;
  excused: boolean;
}

export interface Run extends RunRecord {
  /** Empty until the run starts. */
  steps: Step[];
}

export interface GoalPlan {
  id: string;
  childId: string;
  rewardName: string;
  pictureKey: RewardPicture;
  rewardImageUri: string | null;
  starCost: number;
}

export interface Goal extends GoalPlan {
  active: boolean;
}

export interface Claim {
  id: string;
  goalId: string;
  childId: string;
  rewardName: string;
  starCost: number;
  state: 'pending' | 'approved' | 'declined';
  createdAt: Instant;
  decidedAt: Instant | null;
}

export interface StarChange {
  delta: number;
  reason: 'activity' | 'routineBonus' | 'reward' | 'adjust';
  refId: string | null;
}

/** A child with all that is current for them. Its size does not grow with history. */
export interface Profile extends Child {
  routines: Routine[];
  /** Today's, and those that can be open across either midnight. */
  runs: Run[];
  goals: Goal[];
  /** Pending, or decided in the last day. */
  claims: Claim[];
  starsToday: number;
}

export interface Family {
  readAt: Instant;
  settings: Settings;
  children: Profile[];
  library: ActivityTemplate[];
}

/** Why something was refused. Each code has a message in the locales. */
export type Problem =
  | { code: 'nameMissing' | 'noDays' | 'noItems' | 'deadlineNotAfterStart' }
  | { code: 'textTooLong' | 'routineTooLong'; max: number; actual: number }
  | { code: 'wholeMinutes' | 'wholeStars'; min: number; max: number }
  | { code: 'overlap'; routineName: string; weekday: number; from: WallTime; to: WallTime }
  | { code: 'undoTooLate' | 'starsAlreadySpent' };

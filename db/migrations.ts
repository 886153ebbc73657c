const isWallTime = (column: string): string =>
  `CHECK (${column} GLOB '[0-2][0-9]:[0-5][0-9]' AND ${column} < '24:00')`;

const flag = (column: string, initial: 0 | 1 = 0): string =>
  `${column} INTEGER NOT NULL DEFAULT ${initial} CHECK (${column} IN (0, 1))`;

const CHILD_ID = 'childId TEXT NOT NULL REFERENCES Child (id) ON DELETE CASCADE';

const FIRST_SCHEMA = `
CREATE TABLE Child (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 20),
  animal TEXT NOT NULL,
  avatarUri TEXT,
  themeId INTEGER NOT NULL DEFAULT 0 CHECK (themeId BETWEEN 0 AND 5),
  gradientId INTEGER NOT NULL DEFAULT 0,
  timerStyle TEXT NOT NULL DEFAULT 'ring' CHECK (timerStyle IN ('ring', 'bar')),
  starBalance INTEGER NOT NULL DEFAULT 0 CHECK (starBalance >= 0),
  createdAt INTEGER NOT NULL,
  ${flag('paused')},
  dayOff TEXT
) STRICT;

CREATE TABLE Routine (
  id TEXT PRIMARY KEY NOT NULL,
  ${CHILD_ID},
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  kind TEXT NOT NULL CHECK (kind IN ('morning', 'evening', 'other')),
  days INTEGER NOT NULL CHECK (days BETWEEN 1 AND 127),
  startTime TEXT NOT NULL ${isWallTime('startTime')},
  deadline TEXT ${isWallTime('deadline')} CHECK (deadline > startTime),
  ${flag('active')},
  sortOrder INTEGER NOT NULL,
  ${flag('paused')},
  ${flag('archived')},
  savedAt INTEGER NOT NULL,
  rewoundOn TEXT,
  revision INTEGER NOT NULL,
  CHECK (active + paused + archived <= 1)
) STRICT;
CREATE INDEX RoutineByChild ON Routine (childId);

CREATE TABLE ActivityTemplate (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  animationKey TEXT NOT NULL,
  imageUri TEXT,
  defaultMinutes INTEGER NOT NULL CHECK (defaultMinutes BETWEEN 1 AND 60),
  defaultStars INTEGER NOT NULL CHECK (defaultStars BETWEEN 0 AND 5),
  spokenLabel TEXT CHECK (length(spokenLabel) BETWEEN 1 AND 120)
) STRICT;

CREATE TABLE RoutineItem (
  id TEXT PRIMARY KEY NOT NULL,
  routineId TEXT NOT NULL REFERENCES Routine (id) ON DELETE CASCADE,
  templateId TEXT NOT NULL REFERENCES ActivityTemplate (id) ON DELETE CASCADE,
  position INTEGER NOT NULL,
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 60),
  stars INTEGER NOT NULL CHECK (stars BETWEEN 0 AND 5)
) STRICT;
CREATE INDEX ItemByRoutine ON RoutineItem (routineId, position);
CREATE INDEX ItemByTemplate ON RoutineItem (templateId);

CREATE TABLE RoutineRun (
  id TEXT PRIMARY KEY NOT NULL,
  routineId TEXT NOT NULL REFERENCES Routine (id) ON DELETE CASCADE,
  routineRevision INTEGER NOT NULL,
  ${CHILD_ID},
  date TEXT NOT NULL,
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  stepCount INTEGER NOT NULL,
  startsAt INTEGER NOT NULL,
  limitAt INTEGER NOT NULL,
  cutoffAt INTEGER NOT NULL,
  -- For a list of more than two, SQLite builds a table anew for every row that it checks.
  state TEXT NOT NULL CHECK (state IN ('notStarted', 'inProgress') OR state IN ('completed', 'missed')),
  startedAt INTEGER,
  finishedAt INTEGER,
  onTime INTEGER CHECK (onTime IN (0, 1)),
  ${flag('excused')}
) STRICT;
CREATE UNIQUE INDEX OneRunADay ON RoutineRun (routineId, date);
CREATE INDEX RunByChild ON RoutineRun (childId, date);
CREATE INDEX OpenRun ON RoutineRun (date) WHERE state IN ('notStarted', 'inProgress');

CREATE TABLE ItemResult (
  id TEXT PRIMARY KEY NOT NULL,
  runId TEXT NOT NULL REFERENCES RoutineRun (id) ON DELETE CASCADE,
  itemId TEXT REFERENCES RoutineItem (id) ON DELETE SET NULL,
  -- No foreign key: reports still group by it after the activity has left the library.
  templateId TEXT NOT NULL,
  position INTEGER NOT NULL,
  name TEXT NOT NULL,
  animationKey TEXT NOT NULL,
  imageUri TEXT,
  spokenLabel TEXT,
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 60),
  stars INTEGER NOT NULL CHECK (stars BETWEEN 0 AND 5),
  state TEXT NOT NULL CHECK (state IN ('pending', 'running', 'done', 'skipped')),
  startedAt INTEGER,
  doneAt INTEGER,
  secondsTaken INTEGER CHECK (secondsTaken >= 0),
  starsAwarded INTEGER NOT NULL CHECK (starsAwarded BETWEEN 0 AND stars)
) STRICT;
CREATE UNIQUE INDEX StepByRun ON ItemResult (runId, position);
CREATE UNIQUE INDEX OneRunningStep ON ItemResult (runId) WHERE state = 'running';
CREATE INDEX StepByItem ON ItemResult (itemId);
CREATE INDEX StepByPhoto ON ItemResult (imageUri) WHERE imageUri IS NOT NULL;

CREATE TABLE Goal (
  id TEXT PRIMARY KEY NOT NULL,
  ${CHILD_ID},
  rewardName TEXT NOT NULL CHECK (length(rewardName) BETWEEN 1 AND 40),
  pictureKey TEXT NOT NULL,
  rewardImageUri TEXT,
  starCost INTEGER NOT NULL CHECK (starCost BETWEEN 1 AND 999),
  ${flag('active')},
  ${flag('archived')}
) STRICT;
CREATE INDEX GoalByChild ON Goal (childId);
CREATE UNIQUE INDEX OneActiveGoal ON Goal (childId) WHERE active;

CREATE TABLE RewardClaim (
  id TEXT PRIMARY KEY NOT NULL,
  goalId TEXT NOT NULL REFERENCES Goal (id) ON DELETE CASCADE,
  ${CHILD_ID},
  rewardName TEXT NOT NULL,
  starCost INTEGER NOT NULL CHECK (starCost BETWEEN 1 AND 999),
  state TEXT NOT NULL CHECK (state IN ('pending', 'approved', 'declined')),
  createdAt INTEGER NOT NULL,
  decidedAt INTEGER CHECK ((decidedAt IS NULL) = (state = 'pending'))
) STRICT;
CREATE INDEX ClaimByGoal ON RewardClaim (goalId);
CREATE INDEX ClaimByChild ON RewardClaim (childId);
CREATE INDEX ClaimByDecision ON RewardClaim (decidedAt);
CREATE UNIQUE INDEX OnePendingClaim ON RewardClaim (goalId) WHERE state = 'pending';

CREATE TABLE StarLedger (
  id TEXT PRIMARY KEY NOT NULL,
  ${CHILD_ID},
  delta INTEGER NOT NULL,
  reason TEXT NOT NULL CHECK (reason IN ('activity', 'routineBonus', 'reward', 'adjust')),
  refId TEXT,
  at INTEGER NOT NULL
) STRICT;
CREATE INDEX LedgerByChild ON StarLedger (childId, at);

-- The only writer of starBalance, so that it can't drift from the ledger's sum.
CREATE TRIGGER KeepBalance AFTER INSERT ON StarLedger BEGIN
  UPDATE Child SET starBalance = starBalance + NEW.delta WHERE id = NEW.childId;
END;

CREATE TABLE ScheduledNotification (
  id TEXT PRIMARY KEY NOT NULL,
  routineId TEXT NOT NULL REFERENCES Routine (id) ON DELETE CASCADE,
  weekday INTEGER NOT NULL CHECK (weekday BETWEEN 1 AND 7),
  fireTime TEXT NOT NULL ${isWallTime('fireTime')},
  UNIQUE (routineId, weekday)
) STRICT;

CREATE TABLE Settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  language TEXT NOT NULL CHECK (language IN ('nl', 'en', 'es')),
  leadMinutes INTEGER NOT NULL DEFAULT 5 CHECK (leadMinutes IN (0, 5, 10)),
  ${flag('soundOn', 1)},
  ${flag('gateOn', 1)},
  ${flag('harderGate')},
  gateUnlockedUntil INTEGER,
  lastChildId TEXT
) STRICT;
`;

/** Entry n takes a database from version n to n + 1. An entry that has been released is never edited. */
export const MIGRATIONS = [FIRST_SCHEMA];

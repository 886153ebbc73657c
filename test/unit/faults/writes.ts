import { builtInId } from '@/domain/library';
import { planOf } from '@/domain/routines';
import { changeAppearance, deleteChild, saveChild, setDayOff, setPaused } from '@/services/children';
import { deleteActivity, saveActivity } from '@/services/library';
import { finishStep, startRun, undoStep } from '@/services/player';
import {
  approveClaim,
  askForReward,
  chooseActiveGoal,
  declineClaim,
  deleteGoal,
  saveGoal,
} from '@/services/rewards';
import { deleteRoutine, saveRoutine } from '@/services/routines';
import { changeSettings, deleteAllData, rememberWhereabouts } from '@/services/settings';
import { catchUp } from '@/services/write';

const BATH = { id: 'bath', templateId: builtInId('bath'), minutes: 10, stars: 1 };

const PIANO = {
  id: 'piano',
  name: 'Piano',
  animationKey: 'anything',
  imageUri: null,
  spokenLabel: null,
  defaultMinutes: 10,
  defaultStars: 3,
};

/** Each service that writes, with its arguments for the household. */
export const WRITES = {
  'catching up': () => [catchUp],

  'adding a child': () => [saveChild, { id: 'zoe', name: 'Zoë', animal: 'cat' }],
  'renaming a child': ({ mila }) => [saveChild, { ...mila, name: 'Milly' }],
  "dropping a child's photo": ({ mila }) => [changeAppearance, mila.id, { avatarUri: null }],
  'deleting a child': ({ mila }) => [deleteChild, mila.id],
  'giving a day off': ({ mila }) => [setDayOff, mila.id, true],
  'taking back a day off': ({ excused }) => [setDayOff, excused.id, false],
  pausing: ({ sam }) => [setPaused, sam.id, true],
  resuming: ({ paused }) => [setPaused, paused.id, false],

  'filling in a routine': ({ mila }) => [
    saveRoutine,
    { ...planOf(mila.routines[1]), active: true, items: [BATH] },
  ],
  'editing a routine that is under way': ({ mila }) => [
    saveRoutine,
    { ...planOf(mila.routines[0]), items: [BATH] },
  ],
  'deleting a routine': ({ sam }) => [deleteRoutine, sam.routines[0].id],
  'saving an activity': () => [saveActivity, PIANO],
  'deleting an activity': ({ mila }) => [deleteActivity, mila.routines[0].items[0].templateId],

  'starting a run': ({ sam }) => [startRun, sam.runs[0].id],
  'finishing the last step': ({ mila }) => [finishStep, mila.runs[0].steps[1], 'done'],
  'skipping a step': ({ mila }) => [finishStep, mila.runs[0].steps[1], 'skipped'],
  'undoing a step': ({ mila }) => [undoStep, mila.runs[0].steps[0]],

  'adding a first goal': ({ mila, sam }) => [saveGoal, { ...mila.goals[0], id: 'first', childId: sam.id }],
  'repricing a goal': ({ mila }) => [saveGoal, { ...mila.goals[0], starCost: 9 }],
  'choosing the active goal': ({ mila }) => [chooseActiveGoal, mila.goals[1].id],
  'deleting a claimed goal': ({ mila }) => [deleteGoal, mila.goals[0].id],
  'asking for a reward': ({ mila }) => [askForReward, mila.goals[1].id],
  'approving a claim': ({ mila }) => [approveClaim, mila.claims[0].id],
  'declining a claim': ({ mila }) => [declineClaim, mila.claims[0].id],

  'changing the lead time': () => [changeSettings, { leadMinutes: 10 }],
  'changing the language': () => [changeSettings, { language: 'nl' }],
  'remembering the last child': ({ sam }) => [
    rememberWhereabouts,
    { gateUnlockedUntil: null, lastChildId: sam.id },
  ],
  'deleting all data': () => [deleteAllData, 'en'],
};

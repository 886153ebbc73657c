import * as fc from 'fast-check';

import { ACTIONS, playStory, stories } from './story';

// A long run: MODEL_ACTIONS=100000 MODEL_SEED=1 npx jest --selectProjects unit --testPathPattern model
const ACTION_COUNT = Number(process.env.MODEL_ACTIONS ?? 1000);
const SPARE_ACTIONS = 5000;
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 55);
const SHRINKING_MS = 30_000;
const TIMEOUT_MS = 120_000 + ACTION_COUNT * 100;

const DEEP_STATES = [
  'completedRuns',
  'bonuses',
  'bonusesOnTheLimit',
  'finishesJustPastTheLimit',
  'finishesAfterMidnight',
  'lateFinishes',
  'undos',
  'undoneBonuses',
  'undosOfSpentStars',
  'approvals',
  'approvalsShortOfStars',
  'overlaps',
  'editsDuringARun',
  'deletedChildrenWithStars',
  'syncsOnAFullPhone',
];

test(
  'the app agrees with a model of the family through random days',
  async () => {
    const reached = { actions: 0 };
    const agrees = fc.asyncProperty(stories, (story) => playStory(story, reached));
    const unreached = () => [...DEEP_STATES, ...Object.keys(ACTIONS)].filter((state) => !reached[state]);
    const isEnough = () => reached.actions >= ACTION_COUNT + (unreached().length > 0 ? SPARE_ACTIONS : 0);

    // A seed for each story, so that MODEL_SEED replays a failure without the stories before it.
    for (let seed = FIRST_SEED; !isEnough(); seed++) {
      const settings = { seed, numRuns: 1, unbiased: true, skipAllAfterTimeLimit: SHRINKING_MS };
      const { failed, errorInstance } = await fc.check(agrees, settings);
      if (failed) throw new Error(`Replay with MODEL_SEED=${seed}`, { cause: errorInstance });
    }

    if (process.env.MODEL_ACTIONS) console.info(reached);
    expect(unreached()).toEqual([]);
  },
  TIMEOUT_MS,
);

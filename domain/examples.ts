import type { SceneKey } from './catalog';
import { builtInId, itemFor } from './library';
import { withId } from './lists';
import { deadlineThatFits, EVERY_DAY, SCHOOL_DAYS, WEEKEND } from './routines';
import type { ActivityTemplate, RoutinePlan } from './types';

interface ExampleRoutine extends Pick<RoutinePlan, 'kind' | 'days' | 'startTime'> {
  key: 'schoolMorning' | 'weekendMorning' | 'bedtime' | 'afterSchool';
  /** The scene on its button. */
  cover: SceneKey;
  activities: SceneKey[];
}

export const EXAMPLE_ROUTINES: ExampleRoutine[] = [
  {
    key: 'schoolMorning',
    kind: 'morning',
    days: SCHOOL_DAYS,
    startTime: '07:00',
    cover: 'school',
    activities: ['toilet', 'getDressed', 'breakfast', 'brushTeeth', 'combHair', 'packBag', 'shoes'],
  },
  {
    key: 'weekendMorning',
    kind: 'morning',
    days: WEEKEND,
    startTime: '08:00',
    cover: 'breakfast',
    activities: ['toilet', 'breakfast', 'getDressed', 'brushTeeth', 'makeBed'],
  },
  {
    key: 'bedtime',
    kind: 'evening',
    days: EVERY_DAY,
    startTime: '19:00',
    cover: 'bed',
    activities: ['tidyUp', 'bath', 'pyjamas', 'brushTeeth', 'toilet', 'story', 'bed'],
  },
  {
    key: 'afterSchool',
    kind: 'other',
    days: SCHOOL_DAYS,
    startTime: '16:00',
    cover: 'homework',
    activities: ['washHands', 'drink', 'homework', 'tidyUp'],
  },
];

/** What an empty routine is filled from: an example, or a sibling's routine. */
export type RoutineSource = Pick<RoutinePlan, 'name' | 'days' | 'startTime' | 'deadline' | 'items'>;

export function sourceOf(example: ExampleRoutine, name: string, library: ActivityTemplate[]): RoutineSource {
  const { days, startTime } = example;
  const items = example.activities
    .flatMap((key) => withId(library, builtInId(key)) ?? [])
    .map((activity) => itemFor(activity, activity.id));
  return { name, days, startTime, deadline: deadlineThatFits({ startTime, items }), items };
}

/** Whatever the parent has already changed from the `untouched` form stays as they set it. */
export function fillFrom(
  source: RoutineSource,
  form: RoutineSource,
  untouched: RoutineSource,
  newId: () => string,
): RoutineSource {
  const chosen = <Field extends keyof RoutineSource>(
    field: Field,
    offered: RoutineSource[Field],
  ): RoutineSource[Field] => (form[field] === untouched[field] ? offered : form[field]);

  const items = source.items.map(({ templateId, minutes, stars }) => ({
    id: newId(),
    templateId,
    minutes,
    stars,
  }));
  const startTime = chosen('startTime', source.startTime);
  const moved = source.deadline !== null && startTime !== source.startTime;
  const deadline = chosen('deadline', moved ? deadlineThatFits({ startTime, items }) : source.deadline);
  return { name: chosen('name', source.name), days: chosen('days', source.days), startTime, deadline, items };
}

import { BUILT_IN_ACTIVITIES } from '@/domain/catalog';
import { EXAMPLE_ROUTINES } from '@/domain/examples';
import { deadlineThatFits } from '@/domain/routines';
import { i18n } from '@/locales/i18n';

import type { ChildSeed } from './seedFamily';

export function sampleFamily(): ChildSeed[] {
  const routines = EXAMPLE_ROUTINES.filter(({ kind }) => kind !== 'other').map((example) => {
    const items = example.activities.map((key) => ({
      name: i18n.t(`activities.${key}`),
      ...BUILT_IN_ACTIVITIES[key],
    }));
    const deadline = deadlineThatFits({ startTime: example.startTime, items }) ?? undefined;
    return { ...example, name: i18n.t(`examples.${example.key}`), deadline, items };
  });
  return [
    {
      name: 'Mila',
      routines,
      goals: [
        { rewardName: 'Bike ride to the park', starCost: 150, pictureKey: 'bicycle' },
        { rewardName: 'Ice cream', starCost: 30, pictureKey: 'iceCream' },
      ],
    },
    {
      name: 'Noah',
      routines,
      appearance: { timerStyle: 'bar' },
      goals: [{ rewardName: 'Pancakes for dinner', starCost: 120, pictureKey: 'pancakes' }],
    },
  ];
}

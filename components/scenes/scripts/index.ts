import type { Script } from '@/components/scenes/script';
import type { SceneKey } from '@/domain/catalog';

import { BEDTIME } from './bedtime';
import { CHORES } from './chores';
import { DRESSING } from './dressing';
import { EATING } from './eating';
import { MOMENTS } from './moments';
import { WASHING } from './washing';

export const SCRIPTS: Record<SceneKey | keyof typeof MOMENTS, Script> = {
  ...WASHING,
  ...DRESSING,
  ...EATING,
  ...CHORES,
  ...BEDTIME,
  ...MOMENTS,
};

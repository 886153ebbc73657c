import type { ActivityTemplate } from '@/domain/types';

import type { Sql } from './database';
import { selectRows } from './rows';

export const selectActivities = (sql: Sql): Promise<ActivityTemplate[]> =>
  selectRows(sql, 'SELECT * FROM ActivityTemplate ORDER BY rowid DESC');

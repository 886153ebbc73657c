import type { Child } from '@/domain/types';

import type { Sql } from './database';
import { selectRows } from './rows';

export const selectChildren = (sql: Sql): Promise<Child[]> =>
  selectRows(sql, 'SELECT * FROM Child ORDER BY rowid');

import { selectActivityAverages, selectRunRecords } from '@/db/reports';
import { selectStarTotals } from '@/db/stars';
import type { Device } from '@/device/device';
import { dateAt } from '@/domain/calendar';
import { summariseRuns, upToToday, type Period, type Report } from '@/domain/reports';

export function loadReport({ database, clock }: Device, childId: string, period: Period): Promise<Report> {
  const soFar = upToToday(period, dateAt(clock.now()));
  return database.read(async (sql) => ({
    ...summariseRuns(period, await selectRunRecords(sql, childId, soFar)),
    activities: await selectActivityAverages(sql, childId, soFar),
    stars: await selectStarTotals(sql, childId, soFar),
  }));
}

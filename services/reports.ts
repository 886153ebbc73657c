import { selectActivityAverages, selectRunRecords } from '@/db/reports';
import { selectStarTotals } from '@/db/stars';
import type { Device } from '@/device/device';
import { dateAt } from '@/domain/calendar';
import { summariseRuns, upToToday, type Period, type Report } from '@/domain/reports';

export function loadReport({ database, clock }: Device, childId: string, period: Period): Promise<Report> {
  const soFar = upToToday(period, dateAt(clock.now()));
  return database.read(async (sql) => {
    const [runs, activities, stars] = await Promise.all([
      selectRunRecords(sql, childId, soFar),
      selectActivityAverages(sql, childId, soFar),
      selectStarTotals(sql, childId, soFar),
    ]);
    return { ...summariseRuns(period, runs), activities, stars };
  });
}

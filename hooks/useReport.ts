import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Period, Report } from '@/domain/reports';
import { loadReport } from '@/services/reports';

import { useDevice } from './useDevice';

export function useReport(childId: string, period: Period): Report | undefined {
  const device = useDevice();
  return useQuery({
    queryKey: ['report', childId, period],
    queryFn: () => loadReport(device, childId, period),
    placeholderData: keepPreviousData,
  }).data;
}

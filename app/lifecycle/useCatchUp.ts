import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { nextBoundary } from '@/domain/agenda';
import { queryClient } from '@/hooks/queryClient';
import { useDevice } from '@/hooks/useDevice';
import { useFamily } from '@/hooks/useFamily';
import { useOnTick } from '@/hooks/useOnTick';
import { catchUp } from '@/services/write';
import { refreshReminders } from '@/stores/reminderHealth';

import { useOnForeground } from './useOnForeground';

const mutationKey = ['catchUp'];

/** Brings data and reminders to now on foreground, at each boundary, and when the clock is set back. */
export function useCatchUp(): void {
  const device = useDevice();
  const family = useFamily();
  const boundary = useMemo(() => nextBoundary(family), [family]);
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: () => catchUp(device),
    // Nobody tapped, so nobody would try again.
    retry: true,
    onSuccess: () => void refreshReminders(device),
  });

  const refresh = (): void => {
    if (queryClient.isMutating({ mutationKey }) === 0) mutate();
  };
  useOnForeground(refresh);
  useOnTick((now) => {
    if (now >= boundary || now < family.readAt) refresh();
  });
}

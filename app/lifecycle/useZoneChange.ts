import { useEffect } from 'react';

import { useDevice } from '@/hooks/useDevice';
import { useUnsavedFormCount } from '@/stores/unsavedForms';

import { useOnForeground } from './useOnForeground';

/** Following a new time zone restarts the app, so it waits until no form would be lost. */
export function useZoneChange(): void {
  const { clock } = useDevice();
  const safe = useUnsavedFormCount((count) => count === 0);

  useEffect(() => {
    if (safe) void clock.followZoneChange();
  }, [clock, safe]);

  useOnForeground(() => {
    if (safe) void clock.followZoneChange();
  });
}

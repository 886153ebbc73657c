import { MutationObserver } from '@tanstack/react-query';

import type { Device } from '@/device/device';

import { queryClient } from './queryClient';
import { useDevice } from './useDevice';

type Perform = <Args extends unknown[], Result>(
  service: (device: Device, ...args: Args) => Promise<Result>,
  ...args: Args
) => Promise<{ result: Result } | null>;

/**
 * Runs a service that writes, and resolves once the screens have read again. Null means that the write failed
 * and the user has been told.
 */
export function usePerform(): Perform {
  const device = useDevice();
  return async (service, ...args) => {
    const mutation = new MutationObserver(queryClient, { mutationFn: () => service(device, ...args) });
    try {
      return { result: await mutation.mutate() };
    } catch {
      return null;
    } finally {
      mutation.reset();
    }
  };
}

import { MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';

import { useToast } from '@/stores/toast';

// The default waits for a timer, which costs a frame between a commit and the screen that shows it.
notifyManager.setScheduler(queueMicrotask);

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false, throwOnError: true },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  mutationCache: new MutationCache({
    onSuccess: () => {
      if (useToast.getState().message === 'saveFailed') useToast.setState({ message: null });
    },
    onError: () => useToast.setState({ message: 'saveFailed' }),
    onSettled: () => queryClient.invalidateQueries(),
  }),
});

import { useEffect, useState } from 'react';
import {
  QueryClient,
  QueryClientProvider,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useSessionState } from './hooks.js';

// A failed request is shown at once, instead of being paused or retried behind
// a spinner. Nothing is cached after its screen closes.
const REQUEST_OPTIONS = { networkMode: 'always', retry: false, gcTime: 0 };

function createQueryClient() {
  return new QueryClient({
    defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS },
  });
}

export function ServerStateProvider({ children }) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

/** Like `useQuery`, with `isOffline`. It fetches again on reconnect. */
export function useServerQuery({ enabled = true, ...options }) {
  const isOnline = useSessionState(state => state.isOnline);
  const query = useQuery({ ...options, enabled: enabled && isOnline });
  return { ...query, isOffline: !isOnline };
}

export { useMutation as useServerMutation };

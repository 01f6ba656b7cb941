import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

function createQueryClient(): QueryClient {
  // networkMode 'always' makes a request fail visibly offline, and lets local mutations run.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Returns a query client whose cache is cleared when the calling component unmounts. */
export function useOwnQueryClient(): QueryClient {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return queryClient;
}

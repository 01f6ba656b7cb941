import type { Invite } from '@cricket/core/contracts/coaching';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCoachingApi } from './useCoachingApi';

export const INVITES_QUERY_KEY = ['invites'];

/** Newest first. */
export function useInvites(): UseQueryResult<Invite[]> {
  const api = useCoachingApi();
  return useQuery({
    queryKey: INVITES_QUERY_KEY,
    queryFn: async () => (await api.listInvites()).invites,
  });
}

export function useCreateInvite(): UseMutationResult<Invite, Error, void> {
  const api = useCoachingApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.createInvite(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: INVITES_QUERY_KEY }),
  });
}

export function useCancelInvite(): UseMutationResult<unknown, Error, Invite> {
  const api = useCoachingApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }: Invite) => api.cancelInvite({ params: { inviteId: id } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: INVITES_QUERY_KEY }),
  });
}

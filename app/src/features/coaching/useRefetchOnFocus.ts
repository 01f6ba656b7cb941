import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

/** A tab stays mounted, so react-query's refetch on mount covers only its first visit. */
export function useRefetchOnFocus({ refetch }: Pick<UseQueryResult, 'refetch'>): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}

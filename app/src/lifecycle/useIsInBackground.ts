import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False in iOS's `inactive` state, as under Control Centre, where the app is still running and visible. */
export function useIsInBackground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'background');
}

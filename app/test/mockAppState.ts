import { AppState } from 'react-native';

/** Returns a function that reports an app state to every listener added afterwards. */
export function mockAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  };
}

import { AppState } from 'react-native';
import type { SensorLink } from './SensorLink';
import type { SessionRecorder } from './SessionRecorder';

/** Connects the paired sensor and stores its shots, until the returned function is called. */
export function startRecording(link: SensorLink, recorder: SessionRecorder): () => void {
  const unsubscribeFromLink = recorder.subscribeToLink();
  void link.reconnectSensor();

  // Timers stop in the background, so neither the retries nor the polls can be relied on there.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    void link.reconnectSensor();
    void link.synchronizeMessages();
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromLink();
    void link.disconnectSensor();
  };
}

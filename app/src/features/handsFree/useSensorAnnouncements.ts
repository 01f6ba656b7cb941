import { useEffect } from 'react';
import { useSensorLink } from '../recording/RecordingProvider';
import { useSpeakText } from './useSpeakText';

export function useSensorAnnouncements(): void {
  const link = useSensorLink();
  const speakText = useSpeakText();
  useEffect(
    () =>
      link.store.subscribe((state, previousState) => {
        const isConnected = state.status === 'connected';
        const wasConnected = previousState.status === 'connected';
        if (isConnected === wasConnected) return;
        speakText(isConnected ? 'Sensor connected.' : 'Sensor disconnected.');
      }),
    [link, speakText],
  );
}

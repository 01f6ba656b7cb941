import { useCallback } from 'react';
import { useDevice } from '../../lifecycle/Device';
import { useServices } from '../../services/Services';

/** Returns a stable function that speaks `text` unless the user has muted speech. */
export function useSpeakText(): (text: string) => void {
  const { speech } = useServices();
  const { speechSetting } = useDevice();
  return useCallback(
    (text) => {
      if (!speechSetting.store.getState().isMuted) speech.speakText(text);
    },
    [speech, speechSetting],
  );
}

import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useDevice } from '../../lifecycle/Device';
import { useServices } from '../../services/Services';
import type { SpeechPreferences } from './speechPreferences';

interface EditableSpeechPreferences extends SpeechPreferences {
  updatePreferences: (changes: Partial<SpeechPreferences>) => void;
  updateError: Error | null;
}

export function useSpeechPreferences(): EditableSpeechPreferences {
  const { speech } = useServices();
  const { speechSetting } = useDevice();
  const preferences = useStore(speechSetting.store);
  const update = useMutation({
    mutationFn: (changes: Partial<SpeechPreferences>) => {
      if (changes.isMuted) speech.stopSpeaking();
      return speechSetting.saveValue({ ...preferences, ...changes });
    },
  });
  return { ...preferences, updatePreferences: update.mutate, updateError: update.error };
}

import type { ParameterName } from '@cricket/core/swing/parameters';

export interface SpeechPreferences {
  isMuted: boolean;
  spokenParameter: ParameterName;
}

export const DEFAULT_SPEECH_PREFERENCES: SpeechPreferences = {
  isMuted: false,
  spokenParameter: 'maxBatSpeed',
};

import Synthesizer, { type VoiceOptions } from '@mhpdev/react-native-speech';
import type { Speech } from '../services/Speech';

/**
 * On iOS, `ducking` or any other `silentMode` changes the audio session's category at each utterance,
 * which takes the microphone from a recording camera. AppDelegate.swift sets the category once instead.
 */
const VOICE_OPTIONS: VoiceOptions = { language: 'en-GB', silentMode: 'obey', ducking: false };

/** Everything spoken is also on screen, so a missing speech engine must not interrupt a session. */
function logFailure(error: unknown): void {
  console.warn('Speech synthesis failed', error);
}

export const nativeSpeech: Speech = {
  speakText(text) {
    Synthesizer.speak(text, VOICE_OPTIONS).catch(logFailure);
  },
  stopSpeaking() {
    Synthesizer.stop().catch(logFailure);
  },
};

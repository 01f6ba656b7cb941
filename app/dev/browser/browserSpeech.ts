import type { Speech } from '../../src/services/Speech';

/** Speaks through the browser, and records each utterance in `spokenTexts`. */
export function createBrowserSpeech(): Speech & { spokenTexts: string[] } {
  const spokenTexts: string[] = [];
  return {
    spokenTexts,
    speakText(text) {
      spokenTexts.push(text);
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = 'en-GB';
      speechSynthesis.speak(utterance);
    },
    stopSpeaking: () => speechSynthesis.cancel(),
  };
}

export interface Speech {
  /** Queues `text` behind the current utterance. */
  speakText(text: string): void;
  /** Stops the current utterance and clears the queue. */
  stopSpeaking(): void;
}

import type { FetchCursor } from './fetchCursor';

export interface ReceivedMessage {
  bytes: Uint8Array;
  /** The epoch time of the first sample. */
  firstSampleAt: number;
  /** True for a swing that was just played, false for one from the sensor's backlog. */
  isFresh: boolean;
}

/** The newest message of a sensor without the control characteristic. */
export interface PushCursor {
  seq: number;
  timestampMs: number;
  firstSampleAt: number;
}

/** What the next connection needs, to continue where this one ended. */
export type SensorCursor = FetchCursor | PushCursor;

/** What the link learns from a sensor. Events must be stored in order. */
export type SensorEvent =
  | { type: 'message'; message: ReceivedMessage }
  /** Messages that were recorded before the epoch time `before` cannot be recovered. */
  | { type: 'loss'; messageCount: number; before: number }
  /** The sensor restarted, which erased an unknown number of messages. */
  | { type: 'reboot' }
  /** `cursor` covers every earlier event. */
  | { type: 'checkpoint'; cursor: SensorCursor }
  /** Earlier events account for every message that ended before the epoch time `until`. */
  | { type: 'synchronized'; until: number };

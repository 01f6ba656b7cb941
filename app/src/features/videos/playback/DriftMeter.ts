/** Progress events arrive late by varying amounts, so one sample proves nothing. */
const WINDOW_SAMPLE_COUNT = 7;

/** Measures, during one uninterrupted run, how far a second player is ahead of the first. */
export class DriftMeter {
  private firstPlayerProgress: { timeMs: number; receivedAt: number } | null = null;
  private samplesMs: number[] = [];

  constructor(private readonly rate: number) {}

  addProgress(trackIndex: number, timeMs: number, receivedAt: number): void {
    if (trackIndex === 0) {
      this.firstPlayerProgress = { timeMs, receivedAt };
    } else if (this.firstPlayerProgress) {
      const first = this.firstPlayerProgress;
      const firstTimeMs = first.timeMs + (receivedAt - first.receivedAt) * this.rate;
      this.samplesMs = [...this.samplesMs, timeMs - firstTimeMs].slice(-WINDOW_SAMPLE_COUNT);
    }
  }

  /** Returns the median of the latest samples, or 0 until there are enough. */
  getDriftMs(): number {
    if (this.samplesMs.length < WINDOW_SAMPLE_COUNT) return 0;
    return [...this.samplesMs].sort((a, b) => a - b)[(WINDOW_SAMPLE_COUNT - 1) / 2];
  }
}

import { clamp } from '@cricket/core/math/scalar';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DriftMeter } from './DriftMeter';
import { getFrameDurationMs, getFramePositionMs, type Timeline } from './timeline';

/** iOS sends no event for a seek to the current position. */
const SEEK_TIMEOUT_MS = 500;
/** iOS plays at 1× for 100 ms after it leaves another rate, even when paused. */
const RATE_CHANGE_DELAY_MS = 200;
const MAX_DRIFT_FRAME_COUNT = 1.5;
/** A larger drift is a stall, and says nothing about how quickly a player starts. */
const MAX_START_LAG_MS = 120;

export interface PlayerState {
  status: 'loading' | 'seeking' | 'ready' | 'failed';
  /** Where the player is, or is to go. Null once it has moved by itself. */
  seekTarget: { positionMs: number } | null;
}

export interface PlaybackPosition {
  timelineIndex: number;
  timeMs: number;
}

interface PlaybackState extends PlaybackPosition {
  rate: number;
  /** What the user asked for. */
  isPlaying: boolean;
  /** Whether the players are unpaused. They wait for each other's loads and seeks. */
  isRunning: boolean;
  players: PlayerState[];
}

export interface PlaybackOptions extends PlaybackPosition {
  /** Each has the same number of tracks: one or two. */
  timelines: Timeline[];
  /** `advance` continues with the next timeline, and stops after the last. */
  endAction: 'loop' | 'advance';
  isPlaying: boolean;
}

const LOADING_PLAYER: PlayerState = { status: 'loading', seekTarget: null };

/**
 * Keeps players, which share no clock, on one timeline. Every command pauses them, seeks each to
 * the same time with one seek in flight, and starts them together.
 */
export class PlaybackController {
  readonly store: StoreApi<PlaybackState>;
  private seekTimeout?: ReturnType<typeof setTimeout>;
  private rateTimeout?: ReturnType<typeof setTimeout>;
  private driftMeter = new DriftMeter(1);
  /** How much later the second player starts than the first, in real time. */
  private startLagMs = 0;

  constructor(private readonly options: PlaybackOptions) {
    const { timelines, timelineIndex, timeMs, isPlaying } = options;
    this.store = createStore<PlaybackState>(() => ({
      timelineIndex,
      timeMs,
      isPlaying,
      rate: 1,
      isRunning: false,
      players: timelines[timelineIndex].tracks.map(() => LOADING_PLAYER),
    }));
  }

  setPlaying(isPlaying: boolean): void {
    if (isPlaying) this.reloadFailedPlayers();
    const { timeMs } = this.store.getState();
    const { startMs, endMs } = this.getTimeline();
    this.applyCommand({ isPlaying, timeMs: isPlaying && timeMs >= endMs ? startMs : timeMs });
  }

  /** Pauses at `timeMs`. */
  seekTo(timeMs: number): void {
    const { startMs, endMs } = this.getTimeline();
    this.applyCommand({ isPlaying: false, timeMs: clamp(timeMs, startMs, endMs) });
  }

  stepFrames(frameCount: number): void {
    const frameMs = getFrameDurationMs(this.getTimeline());
    this.seekTo((Math.round(this.store.getState().timeMs / frameMs) + frameCount) * frameMs);
  }

  /** Keeps playing if it was. */
  jumpTo(position: PlaybackPosition): void {
    const currentTracks = this.getTimeline().tracks;
    const nextTracks = this.options.timelines[position.timelineIndex].tracks;
    const players = this.store
      .getState()
      .players.map((player, index) =>
        currentTracks[index].video.id === nextTracks[index].video.id ? player : LOADING_PLAYER,
      );
    this.applyCommand({ ...position, players });
  }

  setRate(rate: number): void {
    const previousRate = this.store.getState().rate;
    if (rate === previousRate) return;
    if (previousRate !== 1) {
      clearTimeout(this.rateTimeout);
      this.rateTimeout = setTimeout(() => {
        this.rateTimeout = undefined;
        this.updatePlayers((player) => ({ ...player, seekTarget: null }));
      }, RATE_CHANGE_DELAY_MS);
    }
    this.applyCommand({ rate });
  }

  reloadFailedPlayers(): void {
    this.updatePlayers((player) => (player.status === 'failed' ? LOADING_PLAYER : player));
  }

  handleSourceChange(trackIndex: number): void {
    this.replacePlayer(trackIndex, LOADING_PLAYER);
  }

  handleLoad(trackIndex: number): void {
    this.replacePlayer(trackIndex, { status: 'ready', seekTarget: null });
  }

  handleError(trackIndex: number): void {
    this.replacePlayer(trackIndex, { status: 'failed', seekTarget: null });
  }

  handleSeek(trackIndex: number): void {
    const player = this.store.getState().players[trackIndex];
    if (player.status === 'seeking') this.replacePlayer(trackIndex, { ...player, status: 'ready' });
  }

  handleProgress(trackIndex: number, positionMs: number): void {
    if (!this.store.getState().isRunning) return;
    const { tracks, startMs, endMs } = this.getTimeline();
    const timeMs = positionMs - tracks[trackIndex].offsetMs;
    if (timeMs >= endMs) {
      this.handleEnd();
      return;
    }
    if (trackIndex === 0) this.store.setState({ timeMs: Math.max(startMs, timeMs) });
    this.driftMeter.addProgress(trackIndex, timeMs, Date.now());
    this.correctDrift();
  }

  handleEnd(): void {
    const { isRunning, timelineIndex } = this.store.getState();
    if (!isRunning) return;
    const nextIndex = this.options.endAction === 'loop' ? timelineIndex : timelineIndex + 1;
    const nextTimeline = this.options.timelines.at(nextIndex);
    if (nextTimeline) this.jumpTo({ timelineIndex: nextIndex, timeMs: nextTimeline.startMs });
    else this.seekTo(this.getTimeline().endMs);
  }

  clearTimeouts(): void {
    clearTimeout(this.seekTimeout);
    clearTimeout(this.rateTimeout);
    this.rateTimeout = undefined;
  }

  private getTimeline(): Timeline {
    return this.options.timelines[this.store.getState().timelineIndex];
  }

  private correctDrift(): void {
    const driftMs = this.driftMeter.getDriftMs();
    const slowestFps = Math.min(...this.getTimeline().tracks.map(({ video }) => video.fps));
    if (Math.abs(driftMs) <= (MAX_DRIFT_FRAME_COUNT * 1000) / slowestFps) return;
    const startLagMs = this.startLagMs - driftMs / this.store.getState().rate;
    if (Math.abs(startLagMs) <= MAX_START_LAG_MS) this.startLagMs = startLagMs;
    this.applyCommand({});
  }

  private replacePlayer(trackIndex: number, newPlayer: PlayerState): void {
    this.updatePlayers((player, index) => (index === trackIndex ? newPlayer : player));
  }

  private updatePlayers(updatePlayer: (player: PlayerState, index: number) => PlayerState): void {
    this.applyCommand({ players: this.store.getState().players.map(updatePlayer) });
  }

  private applyCommand(changes: Partial<PlaybackState>): void {
    this.store.setState({ ...changes, isRunning: false });
    const isIdle = this.store.getState().players.every(({ status }) => status === 'ready');
    if (isIdle && this.rateTimeout === undefined) this.alignPlayers();
  }

  /** Seeks the players that are not at the current time. When all of them are, starts them. */
  private alignPlayers(): void {
    clearTimeout(this.seekTimeout);
    const { timeMs, rate, isPlaying, players: currentPlayers } = this.store.getState();
    const players = currentPlayers.map((player, index): PlayerState => {
      const leadMs = isPlaying && index > 0 ? this.startLagMs * rate : 0;
      const positionMs = getFramePositionMs(this.getTimeline().tracks[index], timeMs + leadMs);
      return player.seekTarget?.positionMs === positionMs
        ? player
        : { status: 'seeking', seekTarget: { positionMs } };
    });

    if (players.some(({ status }) => status === 'seeking')) {
      this.store.setState({ players });
      this.seekTimeout = setTimeout(() => this.expireSeeks(), SEEK_TIMEOUT_MS);
    } else if (isPlaying) {
      this.driftMeter = new DriftMeter(rate);
      this.store.setState({
        isRunning: true,
        players: players.map((player) => ({ ...player, seekTarget: null })),
      });
    }
  }

  private expireSeeks(): void {
    this.updatePlayers((player) =>
      player.status === 'seeking' ? { ...player, status: 'ready' } : player,
    );
  }
}

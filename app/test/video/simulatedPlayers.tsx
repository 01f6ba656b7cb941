import { useEffect, useImperativeHandle, useState } from 'react';
import { PROGRESS_INTERVAL_MS } from '../../src/services/VideoPlayer';

const RATE_CHANGE_JUMP_MS = 100;

/** A player with a clock of its own, and the behaviour of react-native-video on iOS. */
class SimulatedPlayer {
  seekCount = 0;
  maxPendingSeekCount = 0;
  pendingSeekCount = 0;
  anchor = { positionMs: 0, time: Infinity };
  props = { isPaused: true, rate: 1 };

  constructor({ loadDelayMs = 30, seekDelayMs = 20, startDelayMs = 3 } = {}) {
    Object.assign(this, { loadDelayMs, seekDelayMs, startDelayMs });
  }

  getPositionMs() {
    return this.anchor.positionMs + Math.max(0, Date.now() - this.anchor.time) * this.props.rate;
  }

  setProps(props) {
    const positionMs = this.getPositionMs();
    const previous = this.props;
    this.props = props;
    if (props.uri !== previous.uri) {
      this.moveTo(0);
      setTimeout(() => this.props.onLoad(16 / 9), this.loadDelayMs);
    } else if (props.isPaused !== previous.isPaused || props.rate !== previous.rate) {
      this.moveTo(positionMs, this.startDelayMs);
    }
    if (props.rate !== previous.rate && previous.rate !== 1) {
      setTimeout(
        () => this.moveTo(this.getPositionMs() + RATE_CHANGE_JUMP_MS),
        RATE_CHANGE_JUMP_MS,
      );
    }
  }

  moveTo(positionMs, delayMs = 0) {
    this.anchor = { positionMs, time: this.props.isPaused ? Infinity : Date.now() + delayMs };
  }

  stallFor(durationMs) {
    this.moveTo(this.getPositionMs(), durationMs);
  }

  reportProgress() {
    if (this.anchor.time !== Infinity) this.props.onProgress(this.getPositionMs());
  }

  seekTo(positionMs) {
    if (positionMs === this.getPositionMs()) return;
    this.seekCount++;
    this.maxPendingSeekCount = Math.max(this.maxPendingSeekCount, ++this.pendingSeekCount);
    setTimeout(() => {
      this.pendingSeekCount--;
      this.moveTo(positionMs);
      this.props.onSeek();
    }, this.seekDelayMs);
  }
}

/** `players` lists the mounted players. `playerDelays` configures the next ones to mount, in order. */
export function createSimulatedPlayers() {
  const players = [];
  const playerDelays = [];

  function PlayerView({ ref, ...props }) {
    const [player] = useState(() => new SimulatedPlayer(playerDelays.shift()));
    useImperativeHandle(ref, () => player);
    useEffect(() => player.setProps(props));
    useEffect(() => {
      players.push(player);
      const interval = setInterval(() => player.reportProgress(), PROGRESS_INTERVAL_MS);
      return () => {
        clearInterval(interval);
        players.splice(players.indexOf(player), 1);
      };
    }, [player]);
    return null;
  }

  return { PlayerView, players, playerDelays };
}

import { millisecondsInDay } from 'date-fns/constants';
import { mean } from 'jstat';
import { interpolateNumber } from '../math/scalar';
import { getUptimeDistance, UPTIME_RANGE_MS } from './counters';

/** Clocks that differ by 50 ppm drift 4.5 ms apart in this time. */
const SAMPLE_LIFETIME_MS = 90_000;
/** A larger disagreement between two samples means that the phone's clock was set. */
const MAX_DISAGREEMENT_MS = 20;
/**
 * The share of a round trip that passes before the sensor reads its clock. It is under half, because
 * a request waits for part of a connection interval and its response for a whole one.
 */
const REQUEST_SHARE = 0.4;
const MAX_FUTURE_MS = millisecondsInDay;

/** One read of the sensor's uptime, between two epoch times of the phone. */
interface ClockSample {
  sentAt: number;
  uptimeMs: number;
  receivedAt: number;
}

/** Converts the uptime of one sensor boot to epoch time. */
export class SensorClock {
  private samples: ClockSample[] = [];

  addSample(sample: ClockSample): void {
    const validSamples = this.samples.filter(
      (older) => sample.sentAt - older.sentAt <= SAMPLE_LIFETIME_MS && areConsistent(older, sample),
    );
    this.samples = [...validSamples, sample];
  }

  /** Requires at least one sample. */
  toEpochTime(uptimeMs: number): number {
    // A read takes one to two connection intervals. A slower one was delayed in one direction,
    // by a retransmission or a busy JavaScript thread, which biases its estimate.
    const minRoundTripMs = Math.min(...this.samples.map(getRoundTripMs));
    const estimates = this.samples
      .filter((sample) => getRoundTripMs(sample) <= 2 * minRoundTripMs)
      .map((sample) => estimateEpochTime(sample, uptimeMs));
    const epochTime = mean(estimates);

    // A message that was stored more than 25 days ago is closer to the next wrap of the uptime.
    const isInFuture = epochTime > this.samples[0].sentAt + MAX_FUTURE_MS;
    return isInFuture ? epochTime - UPTIME_RANGE_MS : epochTime;
  }
}

function getRoundTripMs({ sentAt, receivedAt }: ClockSample): number {
  return Math.abs(receivedAt - sentAt);
}

function estimateEpochTime(sample: ClockSample, uptimeMs: number): number {
  const readAt = interpolateNumber(sample.sentAt, sample.receivedAt, REQUEST_SHARE);
  return readAt + getUptimeDistance(sample.uptimeMs, uptimeMs);
}

function areConsistent(a: ClockSample, b: ClockSample): boolean {
  const disagreementMs = estimateEpochTime(a, b.uptimeMs) - estimateEpochTime(b, b.uptimeMs);
  const uncertaintyMs = (getRoundTripMs(a) + getRoundTripMs(b)) / 2;
  return Math.abs(disagreementMs) <= uncertaintyMs + MAX_DISAGREEMENT_MS;
}

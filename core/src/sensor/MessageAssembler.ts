import { getMessageByteCount, HEADER_BYTE_COUNT } from './sensorMessage';

/**
 * The caller discards a partial message after the protocol's 500 ms, but its timer stops in the
 * background. This limit is longer, because a busy JavaScript thread delays `receivedAtMs`.
 */
const MAX_FRAGMENT_DELAY_MS = 3000;
const MIN_FRAGMENT_BYTE_COUNT = 20;

export interface AssembledMessage {
  bytes: Uint8Array;
  firstFragmentAtMs: number;
}

interface PartialMessage extends AssembledMessage {
  receivedByteCount: number;
  fragmentByteCount: number;
  lastFragmentAtMs: number;
}

/** Joins consecutive BLE notifications into sensor messages, and discards damaged ones. */
export class MessageAssembler {
  private partial: PartialMessage | null = null;

  /** Returns the message that `fragment` completes, or null. */
  addFragment(fragment: Uint8Array, receivedAtMs: number): AssembledMessage | null {
    const partial = this.takePartialMessage(receivedAtMs) ?? startMessage(fragment, receivedAtMs);
    if (!partial) return null;

    const receivedByteCount = partial.receivedByteCount + fragment.length;
    const isOverrun =
      receivedByteCount > partial.bytes.length || fragment.length > partial.fragmentByteCount;
    if (isOverrun) return null;

    partial.bytes.set(fragment, partial.receivedByteCount);
    if (receivedByteCount === partial.bytes.length) {
      return { bytes: partial.bytes, firstFragmentAtMs: partial.firstFragmentAtMs };
    }

    // Only the last fragment may be short. Without this rule one lost fragment joins two shots.
    if (fragment.length === partial.fragmentByteCount) {
      this.partial = { ...partial, receivedByteCount, lastFragmentAtMs: receivedAtMs };
    }
    return null;
  }

  discardPartialMessage(): void {
    this.partial = null;
  }

  private takePartialMessage(nowMs: number): PartialMessage | null {
    const { partial } = this;
    this.partial = null;
    return partial && nowMs - partial.lastFragmentAtMs < MAX_FRAGMENT_DELAY_MS ? partial : null;
  }
}

function startMessage(firstFragment: Uint8Array, receivedAtMs: number): PartialMessage | null {
  if (firstFragment.length <= HEADER_BYTE_COUNT) return null;
  return {
    bytes: new Uint8Array(getMessageByteCount(firstFragment)),
    firstFragmentAtMs: receivedAtMs,
    receivedByteCount: 0,
    fragmentByteCount: Math.max(firstFragment.length, MIN_FRAGMENT_BYTE_COUNT),
    lastFragmentAtMs: receivedAtMs,
  };
}

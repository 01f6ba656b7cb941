import { SIGNED_URL_LIFETIME_MS } from '@cricket/core/media/sharingRules';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

const RENEWAL_INTERVAL_MS = 0.8 * SIGNED_URL_LIFETIME_MS;
/** A second error within this time has a cause other than expiry. */
const MIN_ERROR_INTERVAL_MS = 30_000;

export interface VideoSource {
  uri: string;
  /** Set when `uri` is a signed URL. */
  renewUri?: () => Promise<string>;
}

interface RenewedUri {
  uri: string;
  /** Calls `onFailure` unless a new URL can be tried. */
  handleError: () => void;
}

/**
 * A new URL reloads the player, so this keeps the first signed URL of `source` until it is about to expire
 * or has failed. The calling component's `key` must change with the video.
 */
export function useRenewedUri(source: VideoSource, onFailure: () => void): RenewedUri {
  const { renewUri } = source;
  const [signedUri, setSignedUri] = useState(source.uri);
  const latestErrorAt = useRef(-Infinity);
  const canExpire = renewUri !== undefined;

  // If this fails, the player's own error causes another attempt.
  const renewBeforeExpiry = useEffectEvent(() => renewUri?.().then(setSignedUri, () => undefined));
  useEffect(() => {
    if (!canExpire) return undefined;
    const interval = setInterval(() => renewBeforeExpiry(), RENEWAL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [canExpire]);

  function handleError(): void {
    if (!renewUri || Date.now() - latestErrorAt.current < MIN_ERROR_INTERVAL_MS) {
      onFailure();
      return;
    }
    renewUri().then((renewedUri) => {
      latestErrorAt.current = Date.now();
      setSignedUri(renewedUri);
    }, onFailure);
  }

  return { uri: canExpire ? signedUri : source.uri, handleError };
}

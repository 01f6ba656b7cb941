import { SIGNED_URL_LIFETIME_MS } from '@cricket/core/media/sharingRules';
import { useEffect, useEffectEvent, useState } from 'react';

/** Two renewals in a row can fail before the URL expires. */
const RENEWAL_INTERVAL_MS = 0.3 * SIGNED_URL_LIFETIME_MS;

export interface VideoSource {
  uri: string;
  /** Set when `uri` is a signed URL. Resolves with the same URL, extended, unless it has expired. */
  renewUri?: () => Promise<string>;
}

interface RenewedUri {
  uri: string;
  /** Replaces an expired URL. Calls `onFailure` for any other cause. */
  handleError: () => void;
}

/** Keeps the signed URL of `source` valid. The calling component's `key` must change with the video. */
export function useRenewedUri(source: VideoSource, onFailure: () => void): RenewedUri {
  const { renewUri } = source;
  const [signedUri, setSignedUri] = useState(source.uri);
  const canExpire = renewUri !== undefined;

  // If this fails, the next interval or the player's own error causes another attempt.
  const renewBeforeExpiry = useEffectEvent(() => renewUri?.().then(setSignedUri, () => undefined));
  useEffect(() => {
    if (!canExpire) return undefined;
    const interval = setInterval(() => renewBeforeExpiry(), RENEWAL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [canExpire]);

  if (!renewUri) return { uri: source.uri, handleError: onFailure };

  const replaceExpiredUri = (renewedUri: string): void =>
    renewedUri === signedUri ? onFailure() : setSignedUri(renewedUri);
  return { uri: signedUri, handleError: () => void renewUri().then(replaceExpiredUri, onFailure) };
}

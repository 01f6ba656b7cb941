import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton';
import { ShareVideoSheet } from './ShareVideoSheet';
import { useSharingState } from './useSharingState';

/** Renders nothing unless this phone holds the video and has not shared it. */
export function ShareVideoButton({
  videoId,
  label,
}: {
  videoId: string;
  label: string;
}): ReactNode {
  // The sheet keeps its video when a playlist moves on, or a list recycles the row.
  const [openedVideoId, setOpenedVideoId] = useState<string | null>(null);
  const state = useSharingState(openedVideoId ?? videoId);
  if (!state) return null;
  return (
    <>
      {state.video.uploadState === 'local' && (
        <IconButton
          icon={Send}
          label={label}
          color="accent"
          onPress={() => setOpenedVideoId(videoId)}
        />
      )}
      {openedVideoId && <ShareVideoSheet {...state} onClose={() => setOpenedVideoId(null)} />}
    </>
  );
}

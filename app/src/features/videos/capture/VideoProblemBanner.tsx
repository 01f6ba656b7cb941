import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../../ui/Banner';
import { useVideoRecorder } from '../VideoProvider';
import type { VideoProblem } from './VideoRecorder';

const GAP_MESSAGE = 'Only shots played in the break have no clip.';
const LOST_MESSAGE = 'The last recording was cut off and can’t be played. Its shots are saved.';

const PAUSED_TEXTS: Record<VideoProblem, { title: string; message: string }> = {
  interrupted: {
    title: 'Video paused',
    message: 'It resumes when the camera is free.',
  },
  failed: {
    title: 'Camera stopped – restarting',
    message: 'Keep batting. Shots still count.',
  },
  storageFull: {
    title: 'Video paused – storage is full',
    message: 'Free some space to resume. Shots still count.',
  },
  fileLost: { title: 'Some video was lost', message: LOST_MESSAGE },
};

export function VideoProblemBanner(): ReactNode {
  const { isRecording, problem } = useStore(useVideoRecorder().store);
  if (!problem) return null;
  if (!isRecording) return <Banner icon={VideoOff} {...PAUSED_TEXTS[problem]} />;
  return (
    <Banner
      icon={Video}
      title="Video is recording again"
      message={problem === 'fileLost' ? LOST_MESSAGE : GAP_MESSAGE}
    />
  );
}

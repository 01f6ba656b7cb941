import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../../ui/Banner';
import { useVideoRecorder } from '../VideoProvider';
import type { VideoProblem } from './VideoRecorder';

const SAVED_MESSAGE = 'Any video from before the break is saved.';
const LOST_MESSAGE = 'The last recording was cut off and can’t be played. Its shots are saved.';

const PAUSED_TEXTS: Record<VideoProblem, { title: string; message: string }> = {
  interrupted: {
    title: 'Video paused',
    message: 'Any video so far is saved. It resumes when the camera is free.',
  },
  failed: {
    title: 'Camera stopped – restarting',
    message: 'Any video so far is saved. Shots still count.',
  },
  storageFull: {
    title: 'Video paused – storage is full',
    message: 'Any video so far is saved. It resumes when you free some space.',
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
      message={problem === 'fileLost' ? LOST_MESSAGE : SAVED_MESSAGE}
    />
  );
}

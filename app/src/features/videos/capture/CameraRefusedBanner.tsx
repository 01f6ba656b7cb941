import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui/Banner';

export function CameraRefusedBanner({ onOpenSettings }: { onOpenSettings: () => void }): ReactNode {
  return (
    <Banner
      icon={VideoOff}
      title="Camera access is off"
      message="Shots are saved without video."
      action={{ title: 'Settings', onPress: onOpenSettings }}
    />
  );
}

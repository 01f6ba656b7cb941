import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton';
import { useSpeechPreferences } from './useSpeechPreferences';

export function MuteButton(): ReactNode {
  const { isMuted, updatePreferences } = useSpeechPreferences();
  return (
    <IconButton
      icon={isMuted ? VolumeX : Volume2}
      label={isMuted ? 'Unmute voice' : 'Mute voice'}
      color={isMuted ? 'textSecondary' : 'textPrimary'}
      onPress={() => updatePreferences({ isMuted: !isMuted })}
    />
  );
}

import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { ErrorText } from '../../ui/ErrorText';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { Column } from '../../ui/Stack';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ParameterPicker } from '../shots/ParameterPicker';
import { useSpeechPreferences } from './useSpeechPreferences';

export function SpeechSettings(): ReactNode {
  const { isMuted, spokenParameter, updatePreferences, updateError } = useSpeechPreferences();
  return (
    <Column gap={SPACING.xs}>
      <SwitchRow
        icon={Volume2}
        title="Voice"
        subtitle="Calls out shots and coach’s messages"
        isOn={!isMuted}
        onChange={(isOn) => updatePreferences({ isMuted: !isOn })}
      />
      <ParameterPicker
        label="Number to call out"
        isLabelVisible
        value={spokenParameter}
        onChange={(name) => updatePreferences({ spokenParameter: name })}
      />
      <Text variant="caption" color="textSecondary">
        A scheduled drill calls out its own focus instead.
      </Text>
      <ErrorText
        message={getErrorMessage(updateError, 'That change couldn’t be saved. Try again.')}
      />
    </Column>
  );
}

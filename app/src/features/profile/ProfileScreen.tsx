import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { Avatar } from '../../ui/Avatar';
import { TabHeader } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { AccountSettings } from '../auth/AccountSettings';
import { CalibrationSettingsRow } from '../calibration/CalibrationSettingsRow';
import { SpeechSettings } from '../handsFree/SpeechSettings';
import { SensorSettings } from '../pairing/SensorSettings';
import { SensorStatusPill } from '../pairing/SensorStatusPill';
import { Preferences } from './Preferences';
import { useUser } from './useUser';

/** A longer name is set in a smaller style, so that all of it shows. */
const MAX_HEADLINE_NAME_LENGTH = 20;

export function ProfileScreen(): ReactNode {
  return (
    <Screen
      header={
        <TabHeader title="Profile">
          <SensorStatusPill />
        </TabHeader>
      }
    >
      <Identity />
      <SectionHeader title="Bat sensor" />
      <SensorSettings />
      <CalibrationSettingsRow />
      <SectionHeader title="Preferences" />
      <Preferences />
      <SectionHeader title="Hands-free" />
      <SpeechSettings />
      <SectionHeader title="Account" />
      <AccountSettings />
    </Screen>
  );
}

function Identity(): ReactNode {
  const { displayName, role, email } = useUser();
  const hasLargeText = useHasLargeText();
  const navigation = useStackNavigation();
  return (
    <Row gap={SPACING.lg} style={{ paddingTop: SPACING.sm }}>
      {!hasLargeText && <Avatar name={displayName} size={72} />}
      <Column flex={1}>
        <Text variant="overline" color="secondary">
          {role}
        </Text>
        <Text variant={displayName.length > MAX_HEADLINE_NAME_LENGTH ? 'rowTitle' : 'headline'}>
          {displayName}
        </Text>
        <Text variant="caption" color="textSecondary">
          {email}
        </Text>
      </Column>
      <IconButton icon={Pencil} label="Edit name" onPress={() => navigation.navigate('EditName')} />
    </Row>
  );
}

import type { Coach } from '@cricket/core/contracts/coaching';
import Check from 'lucide-react-native/icons/check';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Column } from '../../ui/Stack';
import { StatusPill } from '../../ui/StatusPill';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { getFirstName } from './coachingText';
import { useSaveCoach } from './coachQueries';
import { SharingTerms } from './SharingTerms';
import { useCoachingApi } from './useCoachingApi';

export function LinkedCoach({ coach }: { coach: Coach }): ReactNode {
  const api = useCoachingApi();
  const saveCoach = useSaveCoach();
  const [isConfirming, setIsConfirming] = useState(false);
  const firstName = getFirstName(coach.displayName);

  async function unlinkCoach(): Promise<void> {
    await api.revokeLink({ params: { linkId: coach.linkId } });
    await saveCoach(null);
  }

  return (
    <>
      <Column align="center" gap={SPACING.md} style={styles.identity}>
        <Avatar name={coach.displayName} size={112} />
        <Text variant="headline" role="heading" align="center">
          {coach.displayName}
        </Text>
        <StatusPill icon={Check} text="Link active" color="textPrimary" iconColor="accent" />
      </Column>
      <SectionHeader title="Your coach" />
      <SharingTerms />
      <ListRow
        icon={Unlink}
        title="Unlink coach"
        titleColor="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Unlink ${firstName}?`}
          message={`${firstName} stops seeing your sessions, videos and chats straight away. You keep them all.`}
          confirmTitle="Unlink now"
          onConfirm={unlinkCoach}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ identity: { paddingVertical: SPACING.lg } });

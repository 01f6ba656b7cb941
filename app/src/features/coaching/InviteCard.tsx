import type { Invite } from '@cricket/core/contracts/coaching';
import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/Services';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { ErrorText } from '../../ui/ErrorText';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { useUser } from '../profile/useUser';
import { useCancelInvite } from './inviteQueries';

export function InviteCard({ invite }: { invite: Invite }): ReactNode {
  const { colors } = useTheme();
  const { shareSheet } = useServices();
  const { displayName } = useUser();
  const cancellation = useCancelInvite();
  const [isConfirming, setIsConfirming] = useState(false);
  const { inviteCode } = invite;
  const expiry = format(invite.expiresAt, 'EEE d MMM, HH:mm');
  const sharing = useMutation({
    mutationFn: () =>
      shareSheet.shareText(
        `${displayName} would like to coach you on Cricket Bat Sensor. Open the Coach tab and enter ${inviteCode} by ${expiry}.`,
      ),
  });

  return (
    <Column gap={SPACING.md} style={[styles.card, { backgroundColor: colors.surface }]}>
      <Column align="center">
        <Numeral
          selectable
          size="card"
          color="accent"
          value={inviteCode}
          aria-label={`Invite code ${[...inviteCode].join(' ')}`}
          style={styles.code}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {`For one player · until ${expiry}`}
        </Text>
      </Column>
      <Row gap={SPACING.sm}>
        <Button
          isCompact
          variant="quiet"
          title="Withdraw"
          label={`Withdraw ${inviteCode}`}
          onPress={() => setIsConfirming(true)}
          style={styles.action}
        />
        <Button
          isCompact
          variant="secondary"
          title="Share"
          label={`Share ${inviteCode}`}
          icon={Share}
          onPress={sharing.mutate}
          style={styles.action}
        />
      </Row>
      <ErrorText message={getErrorMessage(sharing.error)} />
      {isConfirming && (
        <ConfirmSheet
          title={`Withdraw ${inviteCode}?`}
          message="Anyone you sent this code to will need a new one."
          confirmTitle="Withdraw now"
          onConfirm={() => cancellation.mutateAsync(invite)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, marginBottom: SPACING.md, borderRadius: RADII.card },
  code: { letterSpacing: 6 },
  action: { flex: 1 },
});

import type { Invite } from '@cricket/core/contracts/coaching';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Numeral } from '../../ui/Numeral';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { useCancelInvite } from './inviteQueries';

export function InviteCard({ invite }: { invite: Invite }): ReactNode {
  const { colors } = useTheme();
  const cancellation = useCancelInvite();
  const [isConfirming, setIsConfirming] = useState(false);
  const { inviteCode } = invite;
  const expiry = format(invite.expiresAt, 'EEE d MMM, HH:mm');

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
      </Row>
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

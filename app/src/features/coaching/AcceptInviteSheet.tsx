import { useMutation, useQueryClient } from '@tanstack/react-query';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { Sheet } from '../../ui/Sheet';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { COACH_QUERY_KEY, useSaveCoach } from './coachQueries';
import { SharingTerms } from './SharingTerms';
import { useCoachingApi } from './useCoachingApi';

interface AcceptInviteSheetProps {
  inviteCode: string;
  coachName: string;
  onClose: () => void;
}

export function AcceptInviteSheet({
  inviteCode,
  coachName,
  onClose,
}: AcceptInviteSheetProps): ReactNode {
  const api = useCoachingApi();
  const saveCoach = useSaveCoach();
  const queryClient = useQueryClient();
  const acceptance = useMutation({
    mutationFn: async () => saveCoach(await api.acceptInvite({ body: { inviteCode } })),
    // The link exists if only the response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: COACH_QUERY_KEY }),
  });
  return (
    <Sheet title="Is this your coach?" onClose={onClose}>
      <Row gap={SPACING.md}>
        <Avatar name={coachName} size={64} />
        <Column flex={1}>
          <Text variant="headline">{coachName}</Text>
          <Text variant="caption" color="textSecondary">
            You can unlink at any time.
          </Text>
        </Column>
      </Row>
      <SharingTerms />
      <ErrorText message={getErrorMessage(acceptance.error)} />
      <Button
        title="Link coach"
        icon={Link}
        isBusy={acceptance.isPending}
        onPress={acceptance.mutate}
      />
    </Sheet>
  );
}

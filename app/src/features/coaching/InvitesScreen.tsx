import { INVITE_LIFETIME_DAYS } from '@cricket/core/coaching/invites';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorText } from '../../ui/ErrorText';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { StackHeader } from '../../ui/Header';
import { List } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { InviteCard } from './InviteCard';
import { useCreateInvite, useInvites } from './inviteQueries';

const INSTRUCTIONS = `Send each player a code to enter on their Coach tab. A code works once and lasts ${INVITE_LIFETIME_DAYS} days.`;

export function InvitesScreen(): ReactNode {
  const query = useInvites();
  const creation = useCreateInvite();
  const header = <StackHeader title="Invite players" />;
  const footer = query.data && (
    <>
      <ErrorText message={getErrorMessage(creation.error)} />
      <Button title="New code" icon={Plus} isBusy={creation.isPending} onPress={creation.mutate} />
    </>
  );

  if (!query.data?.length)
    return (
      <Screen header={header} footer={footer}>
        <QueryView query={query}>
          {() => <EmptyState icon={Ticket} title="Build your squad" message={INSTRUCTIONS} />}
        </QueryView>
      </Screen>
    );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <List
        // Returns to the top, where a new code appears.
        key={creation.submittedAt}
        data={query.data}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <>
            <Text color="textSecondary">{INSTRUCTIONS}</Text>
            <SectionHeader title={`Not used yet · ${query.data.length}`} />
          </>
        }
        renderItem={({ item }) => <InviteCard key={item.id} invite={item} />}
      />
    </Screen>
  );
}

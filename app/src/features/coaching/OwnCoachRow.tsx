import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { useCoach } from './coachQueries';

export function OwnCoachRow(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <>
      <SectionHeader title="When you bat" />
      <ListRow
        icon={MessageCircle}
        title="Your own coach"
        subtitle={useCoach()?.displayName ?? 'Enter an invite code'}
        onPress={() => navigation.navigate('OwnCoach')}
      />
    </>
  );
}

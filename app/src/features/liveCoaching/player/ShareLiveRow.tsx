import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../services/Services';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useCoach, useCoachRefresh } from '../../coaching/coachQueries';

interface ShareLiveRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ShareLiveRow({ isOn, onChange }: ShareLiveRowProps): ReactNode {
  const coach = useCoach();
  // The coach may have unlinked since the last refresh.
  useCoachRefresh();
  const { isOnline } = useStore(useServices().network);
  const ability = isOnline ? 'can watch and chat' : 'can watch once you’re online';
  return (
    <SwitchRow
      icon={Radio}
      title="Share live with coach"
      subtitle={coach ? `${coach.displayName} ${ability}` : 'Link a coach first'}
      isOn={isOn && Boolean(coach)}
      isDisabled={!coach}
      onChange={onChange}
    />
  );
}

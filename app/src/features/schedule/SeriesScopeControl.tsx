import type { ReactNode } from 'react';
import { SegmentedControl } from '../../ui/SegmentedControl';

interface SeriesScopeControlProps {
  followingCount: number;
  includesFollowing: boolean;
  onChange: (includesFollowing: boolean) => void;
}

/** Renders nothing for the last item of a series. */
export function SeriesScopeControl({
  followingCount,
  includesFollowing,
  onChange,
}: SeriesScopeControlProps): ReactNode {
  if (followingCount === 0) return null;
  return (
    <SegmentedControl
      label="Apply to"
      isLabelVisible
      options={[
        { value: 'one', title: 'Only this one' },
        { value: 'following', title: `This and ${followingCount} following` },
      ]}
      value={includesFollowing ? 'following' : 'one'}
      onChange={(scope) => onChange(scope === 'following')}
    />
  );
}

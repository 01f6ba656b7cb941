import { SPEED_UNITS, type Profile } from '@cricket/core/contracts/user';
import { SPEED_UNIT_LABELS } from '@cricket/core/swing/units';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDatabase } from '../../database/useDatabaseQuery';
import { updateProfile } from '../../database/users';
import { useDevice, type ThemePreference } from '../../lifecycle/Device';
import { ErrorText } from '../../ui/ErrorText';
import { getErrorMessage } from '../../ui/getErrorMessage';
import { SegmentedControl, type SegmentOption } from '../../ui/SegmentedControl';
import { Column } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { BATTING_HAND_OPTIONS } from '../auth/fieldOptions';
import { useUser } from './useUser';

const SPEED_UNIT_OPTIONS = SPEED_UNITS.map((value) => ({ value, title: SPEED_UNIT_LABELS[value] }));

const THEME_OPTIONS: SegmentOption<ThemePreference>[] = [
  { value: 'system', title: 'System' },
  { value: 'dark', title: 'Dark' },
  { value: 'light', title: 'Light' },
];

export function Preferences(): ReactNode {
  const database = useDatabase();
  const user = useUser();
  const { themeSetting } = useDevice();
  const themePreference = useStore(themeSetting.store);
  const profileUpdate = useMutation({
    mutationFn: (changes: Partial<Profile>) => updateProfile(database, changes),
  });
  const themeUpdate = useMutation({ mutationFn: themeSetting.saveValue });
  return (
    <Column gap={SPACING.md}>
      <SegmentedControl
        label="Batting hand"
        isLabelVisible
        options={BATTING_HAND_OPTIONS}
        value={user.battingHand}
        onChange={(battingHand) => profileUpdate.mutate({ battingHand })}
      />
      <SegmentedControl
        label="Speed unit"
        isLabelVisible
        options={SPEED_UNIT_OPTIONS}
        value={user.speedUnit}
        onChange={(speedUnit) => profileUpdate.mutate({ speedUnit })}
      />
      <SegmentedControl
        label="Theme (light is easier in sunshine)"
        isLabelVisible
        options={THEME_OPTIONS}
        value={themePreference}
        onChange={(theme) => themeUpdate.mutate(theme)}
      />
      <ErrorText
        message={getErrorMessage(
          profileUpdate.error ?? themeUpdate.error,
          'That change couldn’t be saved. Try again.',
        )}
      />
    </Column>
  );
}

import { SPEED_UNITS } from '@cricket/core/contracts/user';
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
  return (
    <Column gap={SPACING.md}>
      <PreferenceControl
        label="Batting hand"
        options={BATTING_HAND_OPTIONS}
        value={user.battingHand}
        onSave={(battingHand) => updateProfile(database, { battingHand })}
      />
      <PreferenceControl
        label="Speed unit"
        options={SPEED_UNIT_OPTIONS}
        value={user.speedUnit}
        onSave={(speedUnit) => updateProfile(database, { speedUnit })}
      />
      <PreferenceControl
        label="Theme (light is easier in sunshine)"
        options={THEME_OPTIONS}
        value={themePreference}
        onSave={(theme) => themeSetting.saveValue(theme)}
      />
    </Column>
  );
}

interface PreferenceControlProps<Value extends string> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  /** A rejection is shown under the control. */
  onSave: (value: Value) => Promise<unknown>;
}

function PreferenceControl<Value extends string>({
  onSave,
  ...controlProps
}: PreferenceControlProps<Value>): ReactNode {
  const update = useMutation({ mutationFn: onSave });
  return (
    <Column gap={SPACING.xs}>
      <SegmentedControl
        {...controlProps}
        isLabelVisible
        onChange={(value) => update.mutate(value)}
      />
      <ErrorText
        message={getErrorMessage(update.error, 'That change couldn’t be saved. Try again.')}
      />
    </Column>
  );
}

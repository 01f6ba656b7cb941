import { useReducer, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SectionHeader } from '../src/ui/SectionHeader';
import { Column, Row } from '../src/ui/Stack';
import { SwitchRow } from '../src/ui/SwitchRow';
import { Text } from '../src/ui/Text';
import { RADII, SPACING, useTheme } from '../src/ui/theme';
import { Touchable } from '../src/ui/Touchable';
import { useCurrentTime } from '../src/ui/useCurrentTime';

const POLL_INTERVAL_MS = 1000;

export interface ControlGroup {
  title: string;
  actions?: { title: string; onPress: () => void }[];
  switches?: { title: string; getValue: () => boolean; setValue: (value: boolean) => void }[];
}

/** Operates the stand-ins, in the browser preview and in the phone's dev build. */
export function SimulatorPanel({ groups }: { groups: ControlGroup[] }): ReactNode {
  const { colors } = useTheme();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  // The app can change a stand-in too, so the switches read their values again periodically.
  useCurrentTime(POLL_INTERVAL_MS);

  return groups.map(({ title, actions = [], switches = [] }) => (
    <Column key={title}>
      <SectionHeader title={title} />
      <Row isWrapping>
        {actions.map((action) => (
          <Touchable
            key={action.title}
            label={action.title}
            onPress={action.onPress}
            style={[styles.action, { backgroundColor: colors.surfaceRaised }]}
          >
            <Text variant="bodyStrong" align="center">
              {action.title}
            </Text>
          </Touchable>
        ))}
      </Row>
      {switches.map((control) => (
        <SwitchRow
          key={control.title}
          title={control.title}
          isOn={control.getValue()}
          onChange={(value) => {
            control.setValue(value);
            forceRender();
          }}
        />
      ))}
    </Column>
  ));
}

const styles = StyleSheet.create({
  action: {
    paddingHorizontal: SPACING.md,
    marginRight: 6,
    marginBottom: 6,
    borderRadius: RADII.control,
  },
});

import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from './ListRow';
import { RADII, useTheme } from './theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const SLIDE_DURATION_MS = 150;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={<SwitchTrack isOn={isOn} />} />
    </Touchable>
  );
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: SLIDE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [translateX, thumbOffset]);

  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: isOn ? colors.accent : colors.surfaceRaised,
          borderColor: isOn ? colors.accent : colors.border,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onAccent : colors.textSecondary,
            transform: [{ translateX }],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderWidth: 1, borderRadius: RADII.full },
  thumb: { width: 26, height: 26, borderRadius: RADII.full },
});

import type { ShotParameters } from '@cricket/core/swing/parameters';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../profile/useUser';
import { describeSwing } from './describeSwing';
import type { SwingData } from './model/scene';
import { SmallSwing } from './SmallSwing';

/** A `SmallSwing` that a drag turns and a screen reader describes. */
export function RotatableSwing(props: SwingData & { params: ShotParameters }): ReactNode {
  const { speedUnit } = useUser();
  return (
    <View
      role="img"
      accessible
      aria-label={describeSwing(props, speedUnit)}
      style={StyleSheet.absoluteFill}
    >
      <SmallSwing {...props} isRotatable />
    </View>
  );
}

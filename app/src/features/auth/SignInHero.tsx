import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { Logo } from '../../ui/illustrations/Logo';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { GUTTER, SPACING } from '../../ui/theme';
import { useCanShowIllustration } from '../../ui/useCanShowIllustration';
import { FittedSwing } from '../swing/FittedSwing';
import { createScene, type Scene } from '../swing/model/scene';
import { SAMPLE_DRIVE } from '../swing/sampleDrive';

const ORBIT = { azimuthDeg: 46, elevationDeg: 10, zoom: 1 };
/** The picture continues this far behind the logo and the slogan. */
const OVERLAP = { top: 24, bottom: 64 };
const PADDING = { top: OVERLAP.top + 16, bottom: OVERLAP.bottom, horizontal: GUTTER };

const OFF_STUMP_FOOT = { x: 0, y: -0.12, z: 0 };

function createHeroScene(): Scene {
  const scene = createScene(SAMPLE_DRIVE);
  return { ...scene, boundingPoints: [...scene.boundingPoints, OFF_STUMP_FOOT] };
}

export function SignInHero({ hasSlogan }: { hasSlogan: boolean }): ReactNode {
  const canShowIllustration = useCanShowIllustration();
  const [scene] = useState(createHeroScene);
  const orbit = useSharedValue(ORBIT);
  const impactTimeMs = useSharedValue(0);
  return (
    <Column justify="space-between" style={styles.hero}>
      <Row gap={SPACING.sm} style={styles.logo}>
        <Logo />
        <Text variant="heading">Cricket Bat Sensor</Text>
      </Row>
      {canShowIllustration && (
        <FittedSwing
          scene={scene}
          orbit={orbit}
          timeMs={impactTimeMs}
          hasStadium
          padding={PADDING}
          style={styles.picture}
        />
      )}
      {hasSlogan && (
        <Column accessible role="heading" style={{ paddingTop: SPACING.lg }}>
          <Text variant="title" allowFontScaling={false} style={styles.slogan}>
            Every swing,
          </Text>
          <Text variant="title" allowFontScaling={false} color="accent" style={styles.slogan}>
            measured
          </Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  logo: { zIndex: 1 },
  picture: {
    flexGrow: 1,
    minHeight: 220,
    marginTop: -OVERLAP.top,
    marginBottom: -OVERLAP.bottom,
    marginHorizontal: -GUTTER,
  },
  slogan: { fontSize: 46, lineHeight: 46 },
});

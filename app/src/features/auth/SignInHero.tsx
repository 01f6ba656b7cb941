import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Logo } from '../../ui/illustrations/Logo';
import { StumpsIllustration } from '../../ui/illustrations/StumpsIllustration';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

export function SignInHero(): ReactNode {
  return (
    <Column justify="space-between" style={styles.hero}>
      <Row gap={SPACING.sm}>
        <Logo />
        <Text variant="heading">Cricket Bat Sensor</Text>
      </Row>
      <StumpsIllustration />
      <Column accessible role="heading">
        <Text variant="title" allowFontScaling={false} style={styles.slogan}>
          Every swing,
        </Text>
        <Text variant="title" allowFontScaling={false} color="accent" style={styles.slogan}>
          measured
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  slogan: { fontSize: 46, lineHeight: 46 },
});

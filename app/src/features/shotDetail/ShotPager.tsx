import type { Shot } from '@cricket/core/contracts/shot';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface ShotPagerProps {
  shots: Shot[];
  shotIndex: number;
  onSelectShot: (shotId: string) => void;
}

export function ShotPager({ shots, shotIndex, onSelectShot }: ShotPagerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row style={[styles.pager, { borderTopColor: colors.divider }]}>
      <Touchable
        label="Previous shot"
        disabled={shotIndex === 0}
        onPress={() => onSelectShot(shots[shotIndex - 1].id)}
        style={styles.button}
      >
        <Row gap={SPACING.xs}>
          <Icon source={ChevronLeft} size={20} />
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            Previous
          </Text>
        </Row>
      </Touchable>
      <Text
        variant="overline"
        color="textSecondary"
        aria-live="polite"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {`${shotIndex + 1} of ${shots.length}`}
      </Text>
      <Touchable
        label="Next shot"
        disabled={shotIndex === shots.length - 1}
        onPress={() => onSelectShot(shots[shotIndex + 1].id)}
        style={styles.button}
      >
        <Row gap={SPACING.xs} justify="flex-end">
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            Next
          </Text>
          <Icon source={ChevronRight} size={20} />
        </Row>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  pager: { paddingHorizontal: SPACING.md, borderTopWidth: 1 },
  button: { flex: 1 },
});

import type { Shot } from '@cricket/core/contracts/shot';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface ScrollButtonProps {
  isScrolled: boolean;
  onToggleScroll: () => void;
}

interface PagerProps {
  shots: Shot[];
  shotIndex: number;
  onSelectShot: (shotId: string) => void;
}

export function ShotToolbar(props: ScrollButtonProps & PagerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row justify="space-between" style={[styles.toolbar, { borderTopColor: colors.divider }]}>
      <ScrollButton {...props} />
      {props.shots.length > 1 && <Pager {...props} />}
    </Row>
  );
}

/** A drag on the scene turns it and does not scroll, so this is what shows that more follows. */
function ScrollButton({ isScrolled, onToggleScroll }: ScrollButtonProps): ReactNode {
  const title = isScrolled ? 'Show swing' : 'More details';
  return (
    <Touchable label={title} onPress={onToggleScroll} style={styles.scrollButton}>
      <Row gap={SPACING.xs}>
        <Icon source={isScrolled ? ArrowUp : ArrowDown} size={20} color="accent" />
        <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {title}
        </Text>
      </Row>
    </Touchable>
  );
}

function Pager({ shots, shotIndex, onSelectShot }: PagerProps): ReactNode {
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label="Previous shot"
        isDisabled={shotIndex === 0}
        onPress={() => onSelectShot(shots[shotIndex - 1].id)}
      />
      <Text
        variant="overline"
        color="textSecondary"
        aria-live="polite"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {`${shotIndex + 1} of ${shots.length}`}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next shot"
        isDisabled={shotIndex === shots.length - 1}
        onPress={() => onSelectShot(shots[shotIndex + 1].id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingLeft: SPACING.md, borderTopWidth: 1 },
  scrollButton: { flexShrink: 1 },
});

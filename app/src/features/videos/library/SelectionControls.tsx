import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Stack';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { RADII, SPACING, useTheme } from '../../../ui/theme';
import type { ShotReference } from '../videoRoutes';
import type { ClipSelection } from './useClipSelection';

/** Enters or leaves selection mode. */
export function SelectionToggle(props: ClipSelection): ReactNode {
  const { selection, startSelection, cancelSelection } = props;
  if (selection)
    return (
      <Button variant="quiet" title="Cancel" onPress={cancelSelection} style={styles.toggle} />
    );
  return (
    <Button
      variant="link"
      title="Compare"
      icon={Columns2}
      onPress={startSelection}
      style={styles.toggle}
    />
  );
}

/** Shows a prompt in the button's outline until two clips are selected. */
export function CompareButton({ selection }: { selection: ShotReference[] }): ReactNode {
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  const [first, second] = selection;
  if (!second)
    return (
      <Row
        justify="center"
        gap={SPACING.sm}
        style={[styles.prompt, { borderColor: colors.border }]}
      >
        <Icon source={Columns2} size={20} color="textSecondary" />
        <Text variant="rowTitle" aria-live="polite" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {first ? 'Pick 1 more clip' : 'Pick 2 clips to compare'}
        </Text>
      </Row>
    );
  return (
    <Button
      title="Compare 2 clips"
      icon={Columns2}
      onPress={() => navigation.navigate('CompareClips', { first, second })}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: 0 },
  prompt: { minHeight: 56, borderWidth: 1, borderStyle: 'dashed', borderRadius: RADII.control },
});

import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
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

/** A prompt of the same height until two clips are selected. */
export function CompareButton({ selection }: { selection: ShotReference[] }): ReactNode {
  const navigation = useStackNavigation();
  const [first, second] = selection;
  if (!second)
    return (
      <Column justify="center" style={styles.prompt}>
        <Text variant="rowTitle" align="center" aria-live="polite">
          {first ? 'Pick 1 more clip' : 'Pick 2 clips to compare'}
        </Text>
      </Column>
    );
  return (
    <Button
      title="Compare 2 clips"
      icon={Columns2}
      onPress={() => navigation.navigate('CompareClips', { first, second })}
    />
  );
}

const styles = StyleSheet.create({ toggle: { paddingHorizontal: 0 }, prompt: { minHeight: 56 } });

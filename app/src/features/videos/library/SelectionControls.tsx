import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
import type { ShotReference } from '../videoRoutes';
import type { ClipSelection } from './useClipSelection';

/** Indexed by the number of selected clips. */
const COMPARE_BUTTON_TITLES = ['Pick 2 clips', 'Pick 1 more clip', 'Compare 2 clips'];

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

export function CompareButton({ selection }: { selection: ShotReference[] }): ReactNode {
  const navigation = useStackNavigation();
  const [first, second] = selection;
  return (
    <Button
      title={COMPARE_BUTTON_TITLES[selection.length]}
      icon={Columns2}
      isDisabled={selection.length < 2}
      onPress={() => navigation.navigate('CompareClips', { first, second })}
    />
  );
}

const styles = StyleSheet.create({ toggle: { paddingHorizontal: 0 } });

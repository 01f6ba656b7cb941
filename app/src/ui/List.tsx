import { FlashList, useFlashListContext, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { GUTTER, SPACING } from './theme';

/** FlashList's default would scroll a row that is added at the top out of view. */
const KEEP_SCROLL_OFFSET = { disabled: true };

/** Drops a layout event that arrives after the list has shrunk below `index`, on which FlashList throws. */
function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const list = useFlashListContext();
  function handleLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }
  return <View {...props} onLayout={handleLayout} />;
}

/** A virtualised list within the screen's gutter. */
export function List<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
});

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, SPACING } from './theme';

/** FlashList's default would scroll a row that is added at the top out of view. */
const KEEP_SCROLL_OFFSET = { disabled: true };

/** A virtualised list within the screen's gutter. */
export function List<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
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

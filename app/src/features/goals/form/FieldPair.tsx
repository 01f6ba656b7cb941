import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';

const MIN_FIELD_WIDTH = 130;

/** Two fields side by side, or stacked when the text is large. */
export function FieldPair({
  children: [first, second],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  const style = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <Row isWrapping align="flex-start" gap={SPACING.md}>
      <View style={style}>{first}</View>
      <View style={style}>{second}</View>
    </Row>
  );
}

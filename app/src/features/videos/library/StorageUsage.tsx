import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDatabaseQuery } from '../../../database/useDatabaseQuery';
import { observeVideoByteCount } from '../../../database/videoReads';
import { useServices } from '../../../services/Services';
import { Row } from '../../../ui/Stack';
import { Statistic } from '../../../ui/Statistic';
import { SPACING } from '../../../ui/theme';
import { formatByteCount } from '../videoText';

export function StorageUsage(): ReactNode {
  const { data: usedByteCount } = useDatabaseQuery(observeVideoByteCount);
  const { files } = useServices().video;
  const { data: freeByteCount } = useQuery({
    queryKey: ['freeByteCount', usedByteCount],
    queryFn: () => files.getFreeByteCount(),
  });
  return (
    <Row isWrapping style={styles.usage}>
      {usedByteCount !== undefined && (
        <ByteStatistic label="Videos on this phone" byteCount={usedByteCount} />
      )}
      {freeByteCount !== undefined && (
        <ByteStatistic label="Free space" byteCount={freeByteCount} />
      )}
    </Row>
  );
}

function ByteStatistic({ label, byteCount }: { label: string; byteCount: number }): ReactNode {
  const [value, unit] = formatByteCount(byteCount).split(' ');
  return <Statistic label={label} value={value} unit={unit} />;
}

const styles = StyleSheet.create({
  usage: { columnGap: 2 * SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});

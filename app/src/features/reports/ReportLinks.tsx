import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';

export function OwnReportButton(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Button
      variant="secondary"
      title="Report"
      icon={ChartLine}
      style={{ flexGrow: 1 }}
      onPress={() => navigation.navigate('Report')}
    />
  );
}

export function PlayerReportRow({ playerId }: { playerId: string }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <ListRow
      title="Report"
      label="Report"
      subtitle="Progress by week or month, and goals met"
      icon={ChartLine}
      onPress={() => navigation.navigate('Report', { playerId })}
    />
  );
}

export function CompareSquadRow(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <ListRow
      title="Compare squad"
      label="Compare squad"
      subtitle="Rank and chart your players on any parameter"
      icon={ChartLine}
      onPress={() => navigation.navigate('Squad')}
    />
  );
}

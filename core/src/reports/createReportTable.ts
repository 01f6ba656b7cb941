import type { Report, SquadQuery } from '../contracts/report';
import type { SpeedUnit } from '../contracts/user';
import type { ExportTable } from '../export/csv';
import { formatParameterHeader, toParameterCell } from '../export/parameterColumns';
import { PARAMETERS } from '../swing/parameters';
import { tallyResults } from './goalHistory';
import { containsDate, joinPeriods } from './periods';
import { REGION_FILTER_LABELS } from './regionFilters';

interface ReportTableOptions extends Pick<SquadQuery, 'parameter' | 'region'> {
  playerName: string;
  speedUnit: SpeedUnit;
}

/** Returns one row for each period. */
export function createReportTable(
  { periods, goals }: Report,
  { playerName, parameter, region, speedUnit }: ReportTableOptions,
): ExportTable {
  const results = goals.flatMap((history) => history.results);
  return {
    title: `${joinPeriods(periods).lastDate} ${playerName} ${PARAMETERS[parameter].label}`,
    header: [
      'Player',
      'From',
      'To',
      'Region',
      'Shots',
      formatParameterHeader(parameter, speedUnit),
      'Goal periods met',
      'Goal periods judged',
    ],
    rows: periods.map((period) => {
      const tally = tallyResults(results.filter(({ lastDate }) => containsDate(period, lastDate)));
      return [
        playerName,
        period.firstDate,
        period.lastDate,
        REGION_FILTER_LABELS[region],
        period.shotCount,
        period.average === null ? null : toParameterCell(parameter, period.average, speedUnit),
        tally.metCount,
        tally.judgedCount,
      ];
    }),
  };
}

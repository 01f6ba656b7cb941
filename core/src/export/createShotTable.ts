import type { Session } from '../contracts/session';
import type { Shot } from '../contracts/shot';
import type { SpeedUnit } from '../contracts/user';
import { getScoringRegion, REGION_LABELS } from '../scoring/regions';
import { PARAMETER_NAMES } from '../swing/parameters';
import type { Cell, ExportTable } from './csv';
import { formatParameterHeader, toParameterCell } from './parameterColumns';

interface ShotColumn {
  header: string;
  getCell: (shot: Shot, index: number) => Cell;
}

const SCORE_COLUMNS: ShotColumn[] = [
  { header: 'Runs', getCell: ({ runs }) => runs },
  { header: 'Out', getCell: ({ isOut }) => (isOut ? 'Yes' : 'No') },
  { header: 'Region', getCell: ({ direction }) => REGION_LABELS[getScoringRegion(direction)] },
];

/** Returns one row for each of `shots`, which must be in the order played. */
export function createShotTable(
  session: Pick<Session, 'name' | 'localDate' | 'startedAt' | 'scoringOn'>,
  shots: Shot[],
  speedUnit: SpeedUnit,
): ExportTable {
  const columns: ShotColumn[] = [
    { header: 'Session', getCell: () => session.name },
    { header: 'Date', getCell: () => session.localDate },
    { header: 'Shot', getCell: (_, index) => index + 1 },
    {
      header: 'Time from start (s)',
      getCell: ({ timestamp }) => Math.round((timestamp - session.startedAt) / 1000),
    },
    { header: 'Contact', getCell: ({ hasContact }) => (hasContact ? 'Yes' : 'No') },
    ...(session.scoringOn ? SCORE_COLUMNS : []),
    ...PARAMETER_NAMES.map((name) => ({
      header: formatParameterHeader(name, speedUnit),
      getCell: ({ params }: Shot) => toParameterCell(name, params[name], speedUnit),
    })),
  ];
  return {
    title: `${session.localDate} ${session.name} shots`,
    header: columns.map(({ header }) => header),
    rows: shots.map((shot, index) => columns.map(({ getCell }) => getCell(shot, index))),
  };
}

import { ATTENTION_QUERY } from '@cricket/core/reports/attention';
import { getSquadPeriods } from '@cricket/core/reports/buildSquadRow';
import { fireEvent, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { renderComponent } from '../../../test/renderComponent';
import { createSquadEntries, sortSquadEntries } from './squadEntries';
import { SquadTable } from './SquadTable';
import { useSquadTable } from './useSquadTable';

jest.mock('../../ui/useToday', () => ({ useToday: () => '2027-01-08' }));

/** The averages of the last two weeks, and the goal periods met out of four. */
const FORM_BY_NAME = {
  Asha: { averages: [80, 90], metCount: 1 },
  Ben: { averages: [null, null], metCount: 0 },
  Cara: { averages: [104, 100], metCount: 2 },
  Dev: { averages: [95, null], metCount: 4 },
  Eve: { averages: [84.4, 85.6], metCount: 3 },
  Finn: { averages: [70, 70], metCount: 0 },
};
const PLAYERS = Object.keys(FORM_BY_NAME).map((name) => ({ id: name, displayName: name }));
const REPORT = {
  query: ATTENTION_QUERY,
  periods: getSquadPeriods('week', ['2027-01-08']).slice(-2),
  rows: Object.entries(FORM_BY_NAME).map(([playerId, { averages, metCount }]) => ({
    playerId,
    averages,
    shotCount: averages.filter(Boolean).length,
    trend: 'tooFewSessions',
    goalTally: { metCount, judgedCount: 4 },
  })),
};

describe('entries', () => {
  const entries = createSquadEntries(PLAYERS, REPORT, 'kmh');

  test.each([
    ['name', false, 'Finn Eve Dev Cara Ben Asha'],
    ['average', false, 'Cara Dev Asha Eve Finn Ben'],
    ['average', true, 'Finn Eve Asha Dev Cara Ben'],
    ['change', false, 'Asha Eve Finn Cara Ben Dev'],
    ['metPercentage', false, 'Dev Eve Cara Asha Ben Finn'],
  ])('sort by %s with isAscending %s, missing values last', (column, isAscending, expected) => {
    const names = sortSquadEntries(entries, { column, isAscending }).map(({ name }) => name);

    expect(names.join(' ')).toBe(expected);
  });

  test('have the change between the rounded averages', () => {
    expect(entries.find(({ name }) => name === 'Eve').change).toBe(86 - 84);
  });
});

function Squad({ report }) {
  const table = useSquadTable(PLAYERS, report);
  return (
    <GestureHandlerRootView>
      {report && <SquadTable table={table} report={report} />}
    </GestureHandlerRootView>
  );
}

async function renderSquad() {
  renderComponent(<Squad report={REPORT} />);
  await screen.findByLabelText('Chart Finn');
}

function togglePlayers(...names) {
  for (const name of names) fireEvent.press(screen.getByLabelText(`Chart ${name}`));
}

describe('a failed request', () => {
  beforeEach(renderSquad);

  function failAndRetryRequest() {
    screen.rerender(<Squad report={undefined} />);
    screen.rerender(<Squad report={REPORT} />);
  }

  test('keeps the charted players', async () => {
    togglePlayers('Finn');

    failAndRetryRequest();

    expect(await screen.findByLabelText('Chart Finn')).toBeChecked();
  });

  test('keeps the sort order', async () => {
    fireEvent.press(screen.getByLabelText('Sort by name'));

    failAndRetryRequest();

    expect(await screen.findByLabelText('Sorted by name, ascending')).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  beforeEach(renderSquad);

  test('starts with the three highest averages', () => {
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: 'This week: Asha 90, Cara 100, Dev –',
    });
  });

  test('takes no sixth player', () => {
    togglePlayers('Eve', 'Finn');

    expect(screen.getByLabelText('Chart Ben')).toBeDisabled();
  });

  test('can be cleared once it is full', () => {
    togglePlayers('Eve', 'Finn');

    fireEvent.press(screen.getByText('Untick all'));

    expect(screen.getByText(/^Tick up to five players/)).toBeOnTheScreen();
  });

  test('says so when its players have no shots', () => {
    togglePlayers('Asha', 'Cara', 'Dev', 'Ben');

    expect(screen.getByText(/^No shots to show/)).toBeOnTheScreen();
  });
});

test.each([
  ['all', /fills in as your players bat\.$/],
  ['straight', /Try another region\.$/],
])('a squad without shots in region %s gets the advice %s', async (region, expectedAdvice) => {
  const rows = REPORT.rows.map((row) => ({ ...row, averages: [null, null], shotCount: 0 }));

  renderComponent(<Squad report={{ ...REPORT, rows, query: { ...REPORT.query, region } }} />);

  expect(await screen.findByText(expectedAdvice)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import {
  awaitWithTimers,
  createVideoFixture,
  pressControl,
} from '../../../test/video/videoFixtures';
import { getShots } from '../../database/sessionReads';
import { VideosScreen } from './VideosScreen';

let fixture;

beforeEach(() => {
  jest.useFakeTimers();
  fixture = createVideoFixture();
});
afterEach(() => jest.useRealTimers());

test('says how to get a first video', async () => {
  await fixture.renderElement(<VideosScreen />);
  expect(screen.getByText('No videos yet')).toBeOnTheScreen();
});

test('a recording without shots says so', async () => {
  await fixture.addFilmedSession([]);
  await fixture.renderElement(<VideosScreen />);
  expect(screen.getByText('No shots found in this recording')).toBeOnTheScreen();
});

test('tiles mount no player', async () => {
  await fixture.addFilmedSession([10_000, 20_000, 30_000]);
  await fixture.renderElement(<VideosScreen />);
  expect(screen.getAllByLabelText(/^Shot \d clip/)).toHaveLength(3);
  expect(fixture.players).toEqual([]);
});

test('a session leads with its fastest shot', async () => {
  await fixture.addFilmedSession([10_000, 20_000], { params: [{}, { maxBatSpeed: 109 }] });
  await fixture.renderElement(<VideosScreen />);
  expect(screen.getByText('Fastest · Shot 2')).toBeOnTheScreen();
});

test('a third selected clip replaces the second', async () => {
  await fixture.addFilmedSession([10_000, 20_000, 30_000]);
  await fixture.renderElement(<VideosScreen />);
  for (const label of ['Compare', /^Shot 1/, /^Shot 2/, /^Shot 3/]) await pressControl(label);
  expect(screen.getByRole('checkbox', { checked: false })).toHaveAccessibleName(/^Shot 2/);
});

test('storage used is the sum of all recordings', async () => {
  await fixture.addFilmedSession([], { video: { byteCount: 742e6 } });
  await fixture.addFilmedSession([], { video: { byteCount: 600e6 } });
  await fixture.renderElement(<VideosScreen />);
  await pressControl('Full recordings');
  expect(screen.getByLabelText('Videos on this phone: 1.3 GB')).toBeOnTheScreen();
});

describe('deleting a recording', () => {
  let session;

  beforeEach(async () => {
    ({ session } = await fixture.addFilmedSession([10_000]));
    await fixture.renderElement(<VideosScreen />);
    for (const label of ['Full recordings', /^Delete recording/, 'Delete'])
      await pressControl(label);
  });

  test('removes its file', () => {
    expect(fixture.files.filesByPath.size).toBe(0);
    expect(screen.getByText('No videos yet')).toBeOnTheScreen();
  });

  test('keeps its shots, unlinked', async () => {
    const shots = await awaitWithTimers(getShots(fixture.database, session.id));
    expect(shots).toMatchObject([{ videoId: null, videoOffsetMs: null }]);
  });
});

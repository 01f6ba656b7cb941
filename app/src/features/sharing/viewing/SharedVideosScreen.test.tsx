import { screen } from '@testing-library/react-native';
import { createVideoFixture, pressControl } from '../../../../test/video/videoFixtures';
import { SharedVideosScreen } from './SharedVideosScreen';

const mockApi = {};
const mockPlayersQuery = {};
jest.mock('../useMediaApi', () => ({ useMediaApi: () => mockApi }));
jest.mock('../../coaching/useCoachingApi', () => ({ useCoachingApi: () => mockApi }));
jest.mock('../../coaching/playerQueries', () => ({
  ...jest.requireActual('../../coaching/playerQueries'),
  usePlayers: () => mockPlayersQuery,
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openAsCoach({ isUploaded }) {
  const fixture = createVideoFixture();
  const { session, shots, video } = await fixture.addFilmedSession([10_000, 20_000]);
  const { localPath, ...sharedVideo } = video;
  const { playerId } = session;
  mockApi.listVideos = async () => ({ videos: [{ ...sharedVideo, isUploaded }] });
  mockApi.getSession = async () => ({ session, shots });
  mockPlayersQuery.data = [{ id: playerId, displayName: 'Arjun Rao' }];
  await fixture.renderElement(<SharedVideosScreen route={{ params: { playerId } }} />, {
    id: 'coach',
  });
}

test('an uploaded recording has a clip for each shot', async () => {
  await openAsCoach({ isUploaded: true });
  expect(screen.getAllByLabelText(/^Shot \d clip/)).toHaveLength(2);
});

test('Full recordings lists an uploaded recording', async () => {
  await openAsCoach({ isUploaded: true });
  await pressControl('Full recordings');
  expect(screen.getByText('2 shots · 1:00 long · 75 MB')).toBeOnTheScreen();
});

test('an incomplete upload is listed in place of its clips', async () => {
  await openAsCoach({ isUploaded: false });
  expect(screen.getByText('Video not yet uploaded')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Shot \d clip/)).toBeNull();
});

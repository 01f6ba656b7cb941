import { DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { screen } from '@testing-library/react-native';
import { createUnavailableError } from '../../services/ApiTransport';
import { createVideoFixture, pressControl } from '../../../test/video/videoFixtures';
import { ServerCopyCard } from './ServerCopyCard';

const mockApi = {};
jest.mock('./useMediaApi', () => ({ useMediaApi: () => mockApi }));

let fixture;

beforeEach(() => {
  jest.useFakeTimers();
  fixture = createVideoFixture();
  mockApi.unshareVideo = jest.fn(async () => ({}));
  return fixture.addCoach();
});
afterEach(() => jest.useRealTimers());

async function unshareVideo(videoId) {
  await fixture.renderElement(<ServerCopyCard playerId={DEMO_PLAYER.id} videoId={videoId} />);
  await pressControl('Unshare');
  await pressControl('Stop sharing');
}

test('unshares a video that this phone does not hold', async () => {
  await unshareVideo('remote');
  expect(mockApi.unshareVideo).toHaveBeenCalledWith({
    params: { playerId: DEMO_PLAYER.id, videoId: 'remote' },
  });
});

test('marks a video of this phone as local', async () => {
  const { video } = await fixture.addFilmedSession([], { video: { uploadState: 'uploaded' } });
  await unshareVideo(video.id);
  expect(await fixture.getVideos()).toMatchObject([{ uploadState: 'local' }]);
});

test('shows the error of a failed request', async () => {
  const error = createUnavailableError();
  mockApi.unshareVideo.mockRejectedValue(error);
  await unshareVideo('remote');
  expect(screen.getByText(error.message)).toBeVisible();
});

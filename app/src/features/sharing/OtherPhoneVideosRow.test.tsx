import { screen } from '@testing-library/react-native';
import { awaitWithTimers, createVideoFixture } from '../../../test/video/videoFixtures';
import { saveShare } from '../../database/shares';
import { OtherPhoneVideosRow } from './OtherPhoneVideosRow';

const mockApi = {};
jest.mock('./useMediaApi', () => ({ useMediaApi: () => mockApi }));

let fixture;

beforeEach(() => {
  jest.useFakeTimers();
  fixture = createVideoFixture();
  mockApi.listVideos = jest.fn();
});
afterEach(() => jest.useRealTimers());

test('counts only the videos that this phone has not shared', async () => {
  const { linkId } = await fixture.addCoach();
  const { video } = await fixture.addFilmedSession([]);
  await awaitWithTimers(
    saveShare(fixture.database, { id: video.id, linkId, isMobileDataAllowed: false }),
  );
  mockApi.listVideos.mockResolvedValue({ videos: [video, { id: 'remote', byteCount: 300e6 }] });
  await fixture.renderElement(<OtherPhoneVideosRow />);
  expect(screen.getByText('1 recording · 300 MB')).toBeVisible();
});

test('sends no request for a player without a coach', async () => {
  await fixture.renderElement(<OtherPhoneVideosRow />);
  expect(mockApi.listVideos).not.toHaveBeenCalled();
});

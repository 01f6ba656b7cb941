import { act, screen } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { createFakeNetwork } from '../../../dev/fakeNetwork';
import {
  advanceTime,
  awaitWithTimers,
  createVideoFixture,
  pressControl,
} from '../../../test/video/videoFixtures';
import { saveCoach } from '../../database/coach';
import { saveShare, saveUploadResult } from '../../database/shares';
import { ServicesContext } from '../../services/Services';
import { ShareStatus } from './ShareStatus';
import { ShareVideoButton } from './ShareVideoButton';
import { UploaderContext } from './UploadProvider';

let fixture, network, uploader, coach, session, video;

async function writeAndRender(write) {
  await awaitWithTimers(write);
  await advanceTime(50, 10);
}

async function getUploadStates() {
  return (await fixture.getVideos()).map(({ uploadState }) => uploadState);
}

async function shareVideo(result) {
  const share = { id: video.id, linkId: coach.linkId, isMobileDataAllowed: false };
  await writeAndRender(saveShare(fixture.database, share));
  if (result) await writeAndRender(saveUploadResult(fixture.database, share, result));
}

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = createVideoFixture();
  network = createFakeNetwork();
  session = await fixture.addSession();
  video = await fixture.addVideo(session, { byteCount: 200e6 });
  uploader = { store: createStore(() => ({ activeVideoId: video.id, offset: 50e6 })) };
  coach = await fixture.addCoach();
  await fixture.renderElement(
    <ServicesContext value={{ network }}>
      <UploaderContext value={uploader}>
        <ShareVideoButton videoId={video.id} label="Share" />
        <ShareStatus videoId={video.id} />
      </UploaderContext>
    </ServicesContext>,
  );
});
afterEach(() => jest.useRealTimers());

describe('the share sheet', () => {
  test('names the coach', async () => {
    await pressControl('Share');
    expect(screen.getByText('Meera Nair')).toBeVisible();
  });

  test('shares nothing when it is closed', async () => {
    await pressControl('Share');
    await pressControl('Close');
    expect(await getUploadStates()).toEqual(['local']);
  });

  test('shares only the opened recording by default', async () => {
    await fixture.addVideo(session, { startedAt: video.startedAt + 60_000 });
    await pressControl('Share');
    await pressControl('Share 200 MB');
    expect(await getUploadStates()).toEqual(['uploading', 'local']);
  });

  test('shares a whole session at its total size', async () => {
    await fixture.addVideo(session, { byteCount: 900e6 });
    await pressControl('Share');
    await pressControl('Whole session');
    await pressControl('Share 1.1 GB');
    expect(await getUploadStates()).toEqual(['uploading', 'uploading']);
  });

  test('waits for Wi-Fi by default', async () => {
    network.setState({ isWifi: false });
    await pressControl('Share');
    await pressControl('Share 200 MB');
    expect(screen.getByText('Waiting for Wi-Fi')).toBeVisible();
  });

  test('can allow mobile data', async () => {
    network.setState({ isWifi: false });
    await pressControl('Share');
    await pressControl('Use mobile data');
    await pressControl('Share 200 MB');
    expect(screen.getByText('Uploading')).toBeVisible();
  });

  test('leads a player without a coach to the invite code', async () => {
    await writeAndRender(saveCoach(fixture.database, null));
    await pressControl('Share');
    expect(screen.getByRole('button', { name: 'Enter an invite code' })).toBeVisible();
  });
});

describe('an upload', () => {
  test('shows its progress', async () => {
    await shareVideo();
    expect(screen.getByText(/^25% of 200 MB/)).toBeVisible();
  });

  test('says when it waits for a connection', async () => {
    await shareVideo();
    act(() => network.setState({ isOnline: false }));
    expect(screen.getByText('Waiting for a connection')).toBeVisible();
  });

  test('can be cancelled', async () => {
    await shareVideo();
    await pressControl('Cancel upload');
    expect(await getUploadStates()).toEqual(['local']);
  });
});

describe('a failed upload', () => {
  beforeEach(() => shareVideo({ uploadState: 'failed', failureMessage: 'No room.' }));

  test('shows the cause', () => {
    expect(screen.getByText('No room.')).toBeVisible();
  });

  test('can be retried', async () => {
    await pressControl('Retry');
    expect(screen.getByText('Uploading')).toBeVisible();
  });
});

test('an unshared video is pending until the server confirms', async () => {
  await shareVideo({ uploadState: 'uploaded', failureMessage: null });
  await pressControl('Unshare');
  await pressControl('Stop sharing');
  expect(screen.getByText('Stopping sharing')).toBeVisible();
});

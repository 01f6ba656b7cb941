import { firstValueFrom } from 'rxjs';
import { awaitWithTimers, createVideoFixture } from '../../../../test/video/videoFixtures';
import { observeVideoLibrary } from './observeVideoLibrary';

let fixture;
let newestSession;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = createVideoFixture();
  await fixture.addVideo(await fixture.addSession(), { startedAt: 1000 });
  newestSession = await fixture.addSession();
  await fixture.addVideo(newestSession, { startedAt: 2000 });
  await fixture.addVideo(newestSession, { startedAt: 3000 });
});
afterEach(() => jest.useRealTimers());

const readLibrary = (videoCount) =>
  awaitWithTimers(firstValueFrom(observeVideoLibrary(fixture.database, videoCount)));

test('a page that ends within a session holds all videos of that session', async () => {
  const { sessions } = await readLibrary(1);
  expect(sessions).toMatchObject([
    {
      session: { id: newestSession.id },
      recordings: [{ video: { startedAt: 2000 } }, { video: { startedAt: 3000 } }],
    },
  ]);
});

test.each([
  [2, true],
  [3, false],
])('with %i of 3 videos, hasNextPage is %s', async (videoCount, expected) => {
  expect((await readLibrary(videoCount)).hasNextPage).toBe(expected);
});

import { createCallers } from '../../test/coachLinks';
import { setUpTestServer } from '../../test/testServer';
import { createTestVideo, getTusHeaders } from '../../test/videos';

const testServer = setUpTestServer();
let callers;

beforeAll(async () => (callers = await createCallers(testServer)));

async function uploadVideo(byteCount) {
  return (await createTestVideo(testServer, callers)).uploadBytes(byteCount);
}

async function callOnUploadedVideo(name, caller) {
  return (await uploadVideo()).callEndpoint(name, caller);
}

const ROUTES = [
  {
    name: 'shareVideo',
    statuses: { owner: 200, linkedCoach: 404 },
    sendRequest: async (caller) =>
      (await createTestVideo(testServer, callers)).requestShare({}, caller),
  },
  {
    name: 'unshareVideo',
    statuses: { owner: 200, linkedCoach: 404 },
    sendRequest: (caller) => callOnUploadedVideo('unshareVideo', caller),
  },
  {
    name: 'listVideos',
    statuses: { owner: 200, linkedCoach: 200 },
    sendRequest: (caller) => callOnUploadedVideo('listVideos', caller),
  },
  {
    name: 'signVideoUrl',
    statuses: { owner: 200, linkedCoach: 200 },
    sendRequest: (caller) => callOnUploadedVideo('signVideoUrl', caller),
  },
  {
    name: 'tus HEAD',
    statuses: { owner: 200, linkedCoach: 404 },
    sendRequest: async (caller) =>
      fetch((await uploadVideo(100)).getUploadUrl(), {
        method: 'HEAD',
        headers: getTusHeaders(caller, 0),
      }),
  },
  {
    name: 'tus PATCH',
    statuses: { owner: 204, linkedCoach: 404 },
    sendRequest: async (caller) => (await uploadVideo(100)).sendBytes(100, 200, { caller }),
  },
];

describe.each(ROUTES)('$name', ({ statuses, sendRequest }) => {
  test.each(Object.entries({ ...statuses, revokedCoach: 404, stranger: 404, signedOut: 401 }))(
    'answers %s with %i',
    async (callerName, expectedStatus) => {
      expect((await sendRequest(callers[callerName])).status).toBe(expectedStatus);
    },
  );
});

test('a query string cannot direct a chunk to another player’s upload', async () => {
  const otherVideo = await uploadVideo(100);
  const ownVideo = await (await createTestVideo(testServer)).uploadBytes(100);

  await ownVideo.sendBytes(100, 200, { url: `${ownVideo.getUploadUrl()}?/${otherVideo.uploadId}` });

  expect((await otherVideo.requestShare()).body.offset).toBe(100);
});

test('a video cannot be added to another player’s session', async () => {
  const otherVideo = await createTestVideo(testServer, callers);
  const ownVideo = await createTestVideo(testServer);

  const { status } = await ownVideo.requestShare({ sessionId: otherVideo.body.sessionId });

  expect(status).toBe(404);
});

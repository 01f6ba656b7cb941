import { authEndpoints } from '@cricket/core/contracts/auth';
import { setUpTestServer } from '../test/testServer';

const testServer = setUpTestServer({ logger: { level: 'silent' } });

async function sendRequest(request) {
  const response = await testServer.server.inject(request);
  return { status: response.statusCode, body: response.json() };
}

describe('health check', () => {
  test('passes while the database answers', async () => {
    expect(await sendRequest('/health')).toEqual({ status: 200, body: { status: 'ok' } });
  });

  test('fails while the database does not answer', async () => {
    jest
      .spyOn(testServer.dependencies.database.$client, 'query')
      .mockRejectedValueOnce(new Error('ECONNREFUSED'));

    expect((await sendRequest('/health')).status).toBe(503);
  });
});

describe('error format', () => {
  const signIn = {
    method: 'POST',
    url: '/auth/sign-in',
    headers: { 'content-type': 'application/json' },
  };

  test.each([
    ['an unknown route', 404, 'notFound', '/unknown'],
    ['a malformed URL', 400, 'invalidRequest', '/auth/%zz'],
    ['malformed JSON', 400, 'invalidRequest', { ...signIn, body: '{' }],
    ['an oversized body', 413, 'limitExceeded', { ...signIn, body: ' '.repeat(20_000_000) }],
  ])('%s gives %i %s', async (_, status, code, request) => {
    expect(await sendRequest(request)).toEqual({
      status,
      body: { code, message: expect.any(String) },
    });
  });
});

describe('OpenAPI document', () => {
  let document;
  beforeAll(async () => {
    document = (await sendRequest('/openapi.json')).body;
  });

  test.each(Object.entries(authEndpoints))('lists %s', (operationId, { path, method, summary }) => {
    expect(document.paths[path][method.toLowerCase()]).toMatchObject({ operationId, summary });
  });

  test('takes the rules of a body from its contract', () => {
    const { schema } = document.paths['/auth/sign-up'].post.requestBody.content['application/json'];

    expect(schema.properties.password).toEqual({ type: 'string', minLength: 8, maxLength: 128 });
  });

  test.each([
    ['/auth/sign-in', []],
    ['/auth/delete-account', [{ accessToken: [] }]],
  ])('states the authentication of %s', (path, expectedSecurity) => {
    expect(document.paths[path].post.security ?? document.security).toEqual(expectedSecurity);
  });
});

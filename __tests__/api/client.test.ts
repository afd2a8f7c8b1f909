import { createApiClient } from '@/api/client';
import { flushPromises } from '@tests/support/flush-promises';
import { createServer } from '@tests/support/server';

function createClient(overrides = {}) {
  const server = createServer();
  const options = {
    baseUrl: 'https://api.test.example',
    adapter: server.adapter,
    getToken: jest.fn(() => 'token'),
    onUnauthorized: jest.fn(),
    onResponse: jest.fn(),
    onNoResponse: jest.fn(),
    ...overrides,
  };
  return { server, options, client: createApiClient(options) };
}

function respondWith(status: number, data: string) {
  return async (config) => ({ status, data, config, headers: { 'x-server-time': '1' } });
}

it('sends the token as a bearer header', async () => {
  const { server, client } = createClient();

  await client.request('get', '/me');

  expect(server.requests[0].headers.authorization).toBe('Bearer token');
});

it('encodes query values and omits undefined ones', async () => {
  const { server, client } = createClient();
  const query = { today: '2027-03-10', ownerEmail: 'a+b&c?@test.example' };

  await client.request('get', '/tasks', { query: { ...query, status: undefined } });

  expect(server.requests[0].query).toEqual(query);
});

it("rejects with the API's code, status and fields", async () => {
  const { server, client } = createClient();
  const error = { status: 400, code: 'invalid_request', fields: { email: 'Invalid' } } as const;
  server.fail('get', '/me', error);

  await expect(client.request('get', '/me')).rejects.toMatchObject(error);
});

it.each([
  ['offline', 'unreachable'],
  ['portal', 'unreachable'],
  ['timeout', 'timeout'],
] as const)('reports the connection %s as %s', async (connection, code) => {
  const { server, client } = createClient();
  server.setConnection(connection);

  await expect(client.request('get', '/me')).rejects.toMatchObject({ code, status: null });
});

it('rejects an empty 200 without X-Server-Time', async () => {
  const { client } = createClient({
    adapter: async (config) => ({ status: 200, data: '', headers: {}, config }),
  });

  await expect(client.request('post', '/auth/sign-out')).rejects.toMatchObject({
    code: 'unreachable',
  });
});

it('rejects a truncated JSON body', async () => {
  const { client } = createClient({ adapter: respondWith(200, '{"id": "a') });

  await expect(client.request('get', '/me')).rejects.toMatchObject({ code: 'unreachable' });
});

it('returns a text body unparsed', async () => {
  const { client } = createClient({ adapter: respondWith(200, '{"a": 1}') });

  expect(await client.request('get', '/me', { responseType: 'text' })).toBe('{"a": 1}');
});

it('parses the error of a text request', async () => {
  const { server, client } = createClient();
  server.fail('get', '/me', { status: 403, code: 'forbidden' });

  await expect(client.request('get', '/me', { responseType: 'text' })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it('reports upload progress as a fraction', async () => {
  const onUploadProgress = jest.fn();
  const adapter = (config) => {
    config.onUploadProgress({ progress: 0.62 });
    return respondWith(204, '')(config);
  };

  await createClient({ adapter }).client.request('post', '/meetings', {
    body: new FormData(),
    onUploadProgress,
  });

  expect(onUploadProgress).toHaveBeenCalledWith(0.62);
});

it('does not report an aborted request as an outage', async () => {
  const { server, client, options } = createClient();
  const controller = new AbortController();
  server.delayNextResponse('get', '/me');
  const response = client.request('get', '/me', { signal: controller.signal });
  await flushPromises();

  controller.abort();

  await expect(response).rejects.toMatchObject({ code: 'aborted' });
  expect(options.onNoResponse).not.toHaveBeenCalled();
});

it('resolves to null when the ETag still matches', async () => {
  const { client } = createClient();
  const { etag } = await client.fetchIfChanged('/me', null);

  expect(await client.fetchIfChanged('/me', etag)).toBeNull();
});

it('ignores a 401 for a token that has since been replaced', async () => {
  const { server, client, options } = createClient();
  server.fail('get', '/me', { status: 401, code: 'unauthorized' });
  options.getToken.mockReturnValueOnce('previous-token');

  await expect(client.request('get', '/me')).rejects.toMatchObject({ status: 401 });

  expect(options.onUnauthorized).not.toHaveBeenCalled();
});

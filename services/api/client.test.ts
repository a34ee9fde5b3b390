/** Runs the client on the phone's `expo/fetch` and `Request`, with only the native module mocked. */
import { fetch as expoFetch } from 'expo/fetch';
import { Headers, Request } from 'whatwg-fetch';

import { API_VERSION } from './api-version';
import { createApiClient, unwrapResponse } from './client';
import { NetworkError } from './errors';

const mockApiVersion = String(API_VERSION);
const mockSendRequest = jest.fn();

jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => {
  class NativeResponse {
    get status() {
      return this.reply.status;
    }
    get _rawHeaders() {
      return this.reply.headers ?? [['Twinleaf-API-Version', mockApiVersion]];
    }
    async text() {
      return this.reply.body;
    }
    addListener() {}
  }
  class NativeRequest {
    constructor(response) {
      this.response = response;
    }
    async start(...args) {
      const cancellation = new Promise((_resolve, reject) => (this.cancel = reject));
      this.response.reply = await Promise.race([mockSendRequest(...args), cancellation]);
    }
  }
  return { ExpoFetchModule: { NativeRequest, NativeResponse } };
});

const onInvalidSession = jest.fn();

function createClient() {
  return createApiClient({
    fetch: expoFetch,
    serverUrl: 'https://twinleaf.test',
    token: 'secret',
    onInvalidSession,
  });
}

function getProfile() {
  return unwrapResponse(createClient().GET('/me'));
}

beforeEach(() => {
  Object.assign(globalThis, { Headers, Request });
  jest.clearAllMocks();
});

test('a request carries its JSON body, the bearer token and the API version', async () => {
  mockSendRequest.mockResolvedValue({ status: 200, body: '{}' });

  await unwrapResponse(createClient().PATCH('/me', { body: { displayName: 'Zoë' } }));

  const [url, { method, headers }, body] = mockSendRequest.mock.calls[0];
  expect([method, url, Buffer.from(body).toString()]).toEqual([
    'PATCH',
    'https://twinleaf.test/me',
    '{"displayName":"Zoë"}',
  ]);
  expect(Object.fromEntries(new Headers(headers))).toEqual({
    authorization: 'Bearer secret',
    'content-type': 'application/json',
    'twinleaf-api-version': mockApiVersion,
  });
});

test('a success resolves to its parsed body', async () => {
  mockSendRequest.mockResolvedValue({ status: 200, body: '{"id":"ann-id"}' });

  expect(await getProfile()).toEqual({ id: 'ann-id' });
});

test('a 204 resolves without a body', async () => {
  mockSendRequest.mockResolvedValue({ status: 204, body: '' });

  expect(await unwrapResponse(createClient().POST('/auth/logout'))).toBeUndefined();
});

test('an invalid_session error reports the session as invalid', async () => {
  mockSendRequest.mockResolvedValue({
    status: 401,
    body: '{"code":"invalid_session","message":""}',
  });

  await expect(getProfile()).rejects.toMatchObject({ status: 401, code: 'invalid_session' });
  expect(onInvalidSession).toHaveBeenCalled();
});

test("a proxy's bare 401 leaves the session valid", async () => {
  mockSendRequest.mockResolvedValue({
    status: 401,
    headers: [],
    body: '<html>Unauthorized</html>',
  });

  await expect(getProfile()).rejects.toThrow(NetworkError);
  expect(onInvalidSession).not.toHaveBeenCalled();
});

test('an HTML page with status 200 is a network error', async () => {
  mockSendRequest.mockResolvedValue({
    status: 200,
    headers: [],
    body: '<html>Join our Wi-Fi</html>',
  });

  await expect(getProfile()).rejects.toThrow(NetworkError);
});

test('a request is aborted after 10 seconds', async () => {
  const timeoutController = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeoutController.signal);
  mockSendRequest.mockImplementation(() => new Promise(() => timeoutController.abort()));

  await expect(getProfile()).rejects.toThrow(NetworkError);
  expect(AbortSignal.timeout).toHaveBeenCalledWith(10_000);
});

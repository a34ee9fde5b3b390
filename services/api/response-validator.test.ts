import { buildErrorResponse } from '@/testing/fake-api';
import { TestEnvironment } from '@/testing/test-environment';

import { API_VERSION, API_VERSION_HEADER } from './api-version';
import { downloadFile } from './download-file';
import { NetworkError } from './errors';
import { uploadPhoto } from './upload-photo';

let environment;
let session;

function enqueueNote() {
  return session.outbox.enqueueMutation({
    target: 'gratitudes',
    operation: 'create',
    recordId: 'note-id',
    fields: { text: 'Thank you' },
  });
}

async function synchronizeSession() {
  await session.sync.requestSync();
  await session.account.reloadUser();
  await session.sender.retryImmediately();
}

function buildVersionedResponse(body: object, version: number) {
  return Response.json(body, { headers: { [API_VERSION_HEADER]: String(version) } });
}

function buildReleasedServerResponse({ headers }: Request) {
  return headers.has('Authorization')
    ? Response.json({})
    : Response.json({ code: 'invalid_session' }, { status: 401 });
}

beforeEach(async () => {
  environment = new TestEnvironment();
  environment.api.addRecord('plans', { title: 'Cached plan' });
  session = await environment.startCoupleSession();
});

describe.each([
  ["a proxy's empty 200", () => new Response(''), 'compatible'],
  ["a proxy's JSON 200", () => Response.json({ login: true }), 'compatible'],
  ["a proxy's 404", () => Response.json({ code: 'not_found' }, { status: 404 }), 'compatible'],
  [
    "a proxy's 401",
    () => Response.json({ code: 'account_deleted' }, { status: 401 }),
    'compatible',
  ],
  ['the server of release 0.1.0', buildReleasedServerResponse, 'server_outdated'],
  ['a lower API version', () => buildVersionedResponse({}, API_VERSION - 1), 'server_outdated'],
  ['a 426', () => buildErrorResponse(426, 'app_update_required'), 'app_outdated'],
])('after %s', (_name, buildResponse, expectedCompatibility) => {
  beforeEach(async () => {
    environment.api.interceptRequest = buildResponse;
    await enqueueNote();
    await synchronizeSession();
  });

  test(`the compatibility is ${expectedCompatibility}`, () => {
    expect(session.account.api.compatibility.getState()).toBe(expectedCompatibility);
  });

  test('the cache is kept', () => {
    expect([...environment.adapters.keyValueStore.items.values()].join()).toContain('Cached plan');
  });

  test('the write is sent once a compatible API answers', async () => {
    environment.api.interceptRequest = undefined;

    await synchronizeSession();

    expect(environment.api.listRecords('gratitudes')).toMatchObject([{ text: 'Thank you' }]);
  });
});

test('a launch sends no queued write to an outdated server', async () => {
  await session.services.stopServices();
  await enqueueNote();
  environment.api.interceptRequest = buildReleasedServerResponse;

  session = await environment.startCoupleSession();
  await synchronizeSession();

  expect(environment.api.listRequestBodies('POST /couples/couple-id/gratitudes')).toEqual([]);
});

test('a server with a higher version is accepted', async () => {
  const { api } = environment;
  api.setHandler('GET /sync', () => buildVersionedResponse(api.buildSyncPage(), API_VERSION + 1));

  await session.sync.requestSync();

  expect(session.sync.status.getState().error).toBeNull();
});

describe.each([
  ['uploadFile', uploadPhoto],
  ['downloadFile', downloadFile],
])('%s', (methodName, transferFile) => {
  const headers = { 'Twinleaf-API-Version': String(API_VERSION) };
  const startTransfer = () => transferFile(session.account.api, environment.adapters.fileStore, {});
  const getMock = () => environment.adapters.fileStore[methodName];

  test("carries the app's version", async () => {
    await startTransfer();

    expect(getMock().mock.lastCall[0].headers[API_VERSION_HEADER]).toBe(String(API_VERSION));
  });

  test('takes a success without the header for a network error', async () => {
    getMock().mockResolvedValue({ status: 201, headers: {}, body: '{"key":"proxy"}' });

    await expect(startTransfer()).rejects.toThrow(NetworkError);
  });

  test("reports the API's error code", async () => {
    getMock().mockResolvedValue({ status: 426, headers, body: '{"code":"app_update_required"}' });

    await expect(startTransfer()).rejects.toMatchObject({ code: 'app_update_required' });
  });
});

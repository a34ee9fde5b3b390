import { MEMORY } from '@/testing/memories';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

function serveMemory(photoKeys) {
  environment.api.addRecord('memories', { ...MEMORY, id: 'memory-id', photoKeys });
  const photoPreviews = photoKeys.map((key) => ({ key, width: 4, height: 3, blurhash: 'hash' }));
  environment.api.setHandler('GET /sync', (_body, query) => {
    const page = environment.api.buildSyncPage(query.get('since'));
    return { ...page, photoPreviews: page.memories.length > 0 ? photoPreviews : [] };
  });
}

async function listPreviewKeys({ cache }) {
  return (await cache.listItems('photoPreviews')).map(({ id }) => id).sort();
}

beforeEach(() => {
  environment = new TestEnvironment();
  serveMemory(['first', 'second']);
});

test('previews are readable after an offline launch', async () => {
  await (await environment.startCoupleSession()).services.stopServices();
  environment.network.setOnline(false);

  const session = await environment.startCoupleSession();

  expect(await listPreviewKeys(session)).toEqual(['first', 'second']);
});

test('removing a photo from a record removes only its preview', async () => {
  const session = await environment.startCoupleSession();
  serveMemory(['second']);

  await session.sync.requestSync();

  expect(await listPreviewKeys(session)).toEqual(['second']);
});

test('deleting a record removes its previews', async () => {
  const session = await environment.startCoupleSession();
  environment.api.removeRecord('memories', 'memory-id');

  await session.sync.requestSync();

  expect(await listPreviewKeys(session)).toEqual([]);
});

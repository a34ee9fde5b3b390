import { fireEvent, screen } from '@testing-library/react-native';

import { MEMORY, openMemories } from '@/testing/memories';
import { TestEnvironment } from '@/testing/test-environment';

const PREVIEW = {
  key: 'cover',
  width: 1536,
  height: 2048,
  blurhash: 'L00000fQfQfQfQfQfQfQfQfQfQfQ',
};

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
  environment.api.addRecord('memories', { ...MEMORY, photoKeys: [PREVIEW.key] });
  environment.api.setHandler('GET /sync', (_body, query) => ({
    ...environment.api.buildSyncPage(query.get('since')),
    photoPreviews: [PREVIEW],
  }));
});

test('a photo that cannot be loaded shows its placeholder, in its proportions', async () => {
  await openMemories(environment);

  await fireEvent(await screen.findByTestId('thumbnail-image'), 'error', { nativeEvent: {} });

  const [source] = (await screen.findByTestId('placeholder-image')).props.source;
  expect(source).toMatchObject({ uri: `blurhash:/${PREVIEW.blurhash}`, width: 24, height: 32 });
});

test('a memory shows its photo in the medium size', async () => {
  await openMemories(environment, new RegExp(MEMORY.title));
  await fireEvent(await screen.findByTestId('photo-pager'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 340 } },
  });

  const [source] = (await screen.findByTestId('medium-image')).props.source;
  expect(source.uri).toBe('https://twinleaf.test/media/cover?size=medium');
});

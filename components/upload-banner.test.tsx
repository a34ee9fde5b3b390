import { act, screen, waitFor } from '@testing-library/react-native';

import { buildUploadResponse } from '@/testing/fake-api';
import { addPhotos, openMemories } from '@/testing/memories';
import { fillField, openTab, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const BANNER_TEXT = 'Uploading photos. Keep Twinleaf open.';

let resolveUpload;

beforeEach(async () => {
  const environment = new TestEnvironment();
  environment.adapters.fileStore.uploadFile.mockImplementation(
    ({ signal }) =>
      new Promise((resolve, reject) => {
        resolveUpload = resolve;
        signal.addEventListener('abort', reject);
      }),
  );
  await openMemories(environment, 'New memory');
  await fillField('Title', 'The pier');
  await addPhotos(environment, 1);
  await pressButton('Save');
  await screen.findByText('Uploading photo 1 of 1');
  await openTab('Home');
});

test('a running upload is announced on another tab', async () => {
  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});

test.each([
  [201, { key: 'photo-key' }],
  [503, {}],
])('the banner is hidden after a response with status %i', async (status, body) => {
  await act(() => resolveUpload(buildUploadResponse(status, body)));

  await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).toBeNull());
});

import { screen } from '@testing-library/react-native';

import { buildUploadResponse } from '@/testing/fake-api';
import { mockPhotoSelection, waitForRequestBody } from '@/testing/memories';
import { fillField, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;
let fileStore;

async function submitProfile() {
  await pressButton('Continue');
  return waitForRequestBody(environment, 'PATCH /me');
}

beforeEach(async () => {
  environment = new TestEnvironment();
  fileStore = environment.adapters.fileStore;
  Object.assign(environment.api.user, { displayName: null, coupleId: null });
  fileStore.uploadFile.mockResolvedValue(buildUploadResponse(201, { key: 'portrait' }));
  mockPhotoSelection(environment, 1);
  await renderApp(environment);
  await fillField('Your name', 'Ann');
});

test('an unpaired user can set a profile photo', async () => {
  await pressButton('Add a photo');

  expect((await submitProfile()).photoKey).toBe('portrait');
});

test('a removed photo is saved as null', async () => {
  await pressButton('Add a photo');

  await pressButton('Remove photo');

  expect((await submitProfile()).photoKey).toBeNull();
});

test('an unchanged photo is not sent', async () => {
  expect(await submitProfile()).not.toHaveProperty('photoKey');
});

describe('a failed upload', () => {
  beforeEach(async () => {
    fileStore.uploadFile.mockRejectedValue(new Error('Offline'));
    await pressButton('Add a photo');
  });

  test('is reported', async () => {
    expect(await screen.findByText(/Couldn't reach Twinleaf/)).toBeOnTheScreen();
  });

  test('leaves no temporary file', () => {
    expect(fileStore.deleteTemporaryFile).toHaveBeenCalledWith('file:///cache/0.jpg');
  });
});

import { mockPhotoSelection, waitForRequestBody } from '@/testing/memories';
import { openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

test('a new photo is saved without the name and time zone', async () => {
  const environment = new TestEnvironment();
  mockPhotoSelection(environment, 1);
  await renderApp(environment);
  await openTab('Me');
  await pressButton(/Ann/);
  await pressButton('Add a photo');

  await pressButton('Save');

  expect(await waitForRequestBody(environment, 'PATCH /me')).toEqual({
    photoKey: expect.any(String),
  });
});

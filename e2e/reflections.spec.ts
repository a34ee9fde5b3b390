import type { AppDriver } from './support/app-driver';
import { expect } from './support/fixtures';
import { saveEditor, test } from './support/lists';

const TEXT = 'The light at four';

async function readStoredData({ page }: AppDriver) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test("a private reflection changes nothing on the partner's screen", async ({
  couple: { ann, ben },
  openSegment,
}) => {
  const annApp = await openSegment(ann, 'Together', 'Reflection');
  const benApp = await openSegment(ben, 'Together', 'Reflection');
  await benApp.getButton('Write').waitFor();
  const expectedSnapshot = await benApp.page.locator('body').ariaSnapshot();

  await annApp.pressButton('Write');
  await saveEditor(annApp, { 'Your reflection': TEXT });
  await expect.poll(async () => (await ann.getSyncPage()).reflections).toHaveLength(1);
  // The arrival of a later write proves that Ben has synced past the reflection.
  await ben.createRecord('plans', { title: 'Later write' });
  await expect.poll(() => readStoredData(benApp)).toContain('Later write');

  expect(await benApp.page.locator('body').ariaSnapshot()).toBe(expectedSnapshot);
});

test('a shared reflection appears for the partner', async ({
  couple: { ann, ben },
  openSegment,
}) => {
  await ann.createRecord('reflections', { promptText: 'Why?', text: TEXT });
  const annApp = await openSegment(ann, 'Together', 'Reflection');
  const benApp = await openSegment(ben, 'Together', 'Reflection');

  await annApp.pressButton('Share');
  await annApp.pressButton('Share reflection');

  await expect(benApp.getText(TEXT)).toBeVisible();
  await expect(benApp.getText('Shared by Ann')).toBeVisible();
});

test("an unshared reflection leaves the partner's screen and storage", async ({
  couple: { ann, ben },
  openSegment,
}) => {
  await ann.createRecord('reflections', { promptText: 'Why?', text: TEXT, shared: true });
  const annApp = await openSegment(ann, 'Together', 'Reflection');
  const benApp = await openSegment(ben, 'Together', 'Reflection');
  await expect(benApp.getText(TEXT)).toBeVisible();
  expect(await readStoredData(benApp)).toContain(TEXT);

  await annApp.pressButton('Make private');

  await expect(benApp.getText(TEXT)).toBeHidden();
  expect(await readStoredData(benApp)).not.toContain(TEXT);
});

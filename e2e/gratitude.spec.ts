import { expect } from './support/fixtures';
import { swipeRowLeft, test } from './support/lists';

test('a note written offline reaches the partner as typed', async ({
  couple: { ann, ben },
  openSegment,
}) => {
  const text = "<b>Tea</b> '; -- 100% شكرا 👩‍❤️‍👩";
  const annApp = await openSegment(ann, 'Together', 'Gratitude');
  const benApp = await openSegment(ben, 'Together', 'Gratitude');
  await annApp.setOffline(true);
  await annApp.getField('Your thanks').fill(text);
  await annApp.pressButton('Add note');
  await expect(annApp.getText('Waiting to sync')).toBeVisible();

  await annApp.setOffline(false);

  await expect(benApp.getText(text)).toBeVisible();
});

test("swiping the viewer's note asks before deleting it", async ({
  couple: { ann },
  openSegment,
}) => {
  await ann.createRecord('gratitudes', { text: 'Tea' });
  const app = await openSegment(ann, 'Together', 'Gratitude');

  await swipeRowLeft(app, 'Tea');
  await app.pressButton('Delete note');
  await app.pressButton('Cancel');

  await expect(app.getText('Tea')).toBeVisible();
  await expect(app.getButton('Delete note')).toBeHidden();
});

test("the partner's note does not swipe", async ({ couple: { ann, ben }, openSegment }) => {
  await ben.createRecord('gratitudes', { text: 'Tea' });
  const app = await openSegment(ann, 'Together', 'Gratitude');

  await swipeRowLeft(app, 'Tea');

  await expect(app.getButton('Delete note')).toBeHidden();
});

import type { Locator } from '@playwright/test';

import type { AppDriver } from './support/app-driver';
import { expect } from './support/fixtures';
import { saveEditor, test } from './support/lists';

/** Taps the same point twice, 150 ms apart on the page's clock, and after `firstResult` renders. */
async function doubleTap({ page }: AppDriver, control: Locator, firstResult: Locator) {
  await control.hover();
  await page.clock.pauseAt('2027-01-08T12:10:00Z');
  await control.click();
  await page.clock.runFor(150);
  await firstResult.waitFor({ state: 'attached' });
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
  await expect(page.getByTestId('tap-blocker')).toBeHidden();
}

test('a double tap on "got it" ticks one wish', async ({ couple: { ann }, openSegment }) => {
  for (const title of ['Knife', 'Socks']) await ann.createRecord('wish-items', { title });
  const app = await openSegment(ann, 'Plans', 'Wishlist');

  await doubleTap(app, app.page.getByRole('checkbox').first(), app.getText('Came true'));

  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveCount(1);
});

test(`a double tap on "I'll get this" adds one gift idea`, async ({
  couple: { ann, ben },
  openSegment,
}) => {
  await ben.createRecord('wish-items', { title: 'Camera' });
  const app = await openSegment(ann, 'Plans', 'Wishlist');

  await doubleTap(app, app.getText("I'll get this"), app.getText("You're getting this"));

  await expect(app.getText("You're getting this")).toBeVisible();
  await expect.poll(async () => (await ann.getSyncPage()).giftIdeas).toHaveLength(1);
});

test.describe('in a plan with two steps', () => {
  let app: AppDriver;

  test.beforeEach(async ({ couple: { ann }, openSegment }) => {
    const planId = await ann.createRecord('plans', { title: 'Ramen' });
    for (const text of ['Broth', 'Noodles']) await ann.createRecord('plan-steps', { planId, text });
    app = await openSegment(ann, 'Plans', 'Future');
    await app.pressButton(/^Ramen/);
  });

  test('a double tap on a step ticks that step only', async () => {
    const checkedSteps = app.page.getByRole('checkbox', { checked: true });

    await doubleTap(app, app.page.getByRole('checkbox', { name: 'Broth' }), checkedSteps);

    await expect(checkedSteps).toHaveAccessibleName('Broth');
  });

  test('a double tap on "Add step" does not open the new step', async () => {
    await app.pressButton('Add a step');
    await app.getField('New step').fill('Eggs');

    await doubleTap(app, app.getButton('Add step'), app.getButton('Edit step: Eggs'));

    await expect(app.getButton('Delete step')).toBeHidden();
  });

  test('a double tap on "Done" changes the status only', async () => {
    const doneOption = app.page.getByRole('radio', { name: 'Done' });

    await doubleTap(app, doneOption, app.getButton('Keep as a memory'));

    await expect(app.page.locator('[aria-checked=true]:visible')).toHaveText(['Done']);
  });
});

test('a double tap sends one signal', async ({ couple: { ann, ben }, openApp }) => {
  const app = await openApp(ann);

  await doubleTap(app, app.getButton('Thinking of you'), app.page.getByText('Sent to Ben'));

  await expect(app.getText('Sending…')).toBeHidden();
  expect((await ben.getSyncPage()).signals).toHaveLength(1);
});

test('a double tap on "Make private" does not offer to share', async ({
  couple: { ann },
  openSegment,
}) => {
  await ann.createRecord('reflections', { promptText: 'Why?', text: 'Because', shared: true });
  const app = await openSegment(ann, 'Together', 'Reflection');

  await doubleTap(app, app.getButton('Make private'), app.getButton('Share'));

  await expect(app.getText('Share with Ben?')).toBeHidden();
});

test('a double tap on "Use mine" resolves one of two conflicts', async ({
  couple: { ann, ben },
  openSegment,
}) => {
  const app = await openSegment(ann, 'Plans', 'Future');
  for (const title of ['Ramen', 'Udon']) {
    const planId = await ann.createRecord('plans', { title });
    await app.pressButton(new RegExp(`^${title}`));
    await app.pressButton('Edit plan');
    await ben.callApi('PATCH', `/couples/${ben.coupleId}/plans/${planId}`, { note: 'By Ben' });
    await saveEditor(app, { Note: 'By Ann' });
    await app.pressButton('Back');
  }
  await app.pressButton('Review');
  await expect(app.getButton('Use mine')).toHaveCount(2);
  const firstCardTitle = app.getText(/^(Ramen|Udon)$/).first();

  await doubleTap(app, app.getButton('Use mine').first(), firstCardTitle.getByText('Udon'));
  await app.pressButton('Keep current');
  await app.pressButton('Discard');

  await expect
    .poll(async () => (await ben.getSyncPage()).plans.map(({ note }) => note).sort())
    .toEqual(['By Ann', 'By Ben']);
});

test('a double tap that keeps the time zone stays on Home', async ({
  couple: { ann },
  openApp,
}) => {
  await ann.callApi('PATCH', '/me', { timeZone: 'Europe/Berlin' });
  await ann.createRecord('plans', { title: 'Ramen', status: 'planned', targetDate: '2027-01-18' });
  const app = await openApp(ann);
  // At this width a countdown takes the button's position.
  await app.page.setViewportSize({ width: 320, height: 640 });
  const homeWithoutOffer = app.page.locator('body', { hasNotText: 'Berlin' });

  await doubleTap(app, app.getButton('Keep Berlin time'), homeWithoutOffer);

  await expect(app.getButton('Back')).toBeHidden();
});

test('a double tap on "Cancel editing" sends no reminder', async ({
  couple: { ann },
  openSegment,
}) => {
  const app = await openSegment(ann, 'Together', 'Daily question');
  // At this width the reminder takes the button's position.
  await app.page.setViewportSize({ width: 320, height: 844 });
  await app.getField('Your answer').fill('The ferry');
  await app.pressButton('Send answer');
  await app.pressButton('Edit');

  await doubleTap(app, app.getButton('Cancel editing'), app.getButton('Edit'));

  await expect(app.getButton('Send a gentle reminder')).toBeEnabled();
});

test('a double tap on "Back" closes one screen', async ({ couple: { ann }, openApp }) => {
  const app = await openApp(ann);
  await app.pressButton('Everything from Ben');
  await app.pressButton('Recent check-ins');

  await doubleTap(app, app.getButton('Back'), app.getButton('Recent check-ins'));

  await expect(app.getButton('Recent check-ins')).toBeVisible();
});

test('a quick tap on the neighbouring tab opens it', async ({ couple: { ann }, openApp }) => {
  const app = await openApp(ann);
  await app.page.clock.pauseAt('2027-01-08T12:10:00Z');

  await app.openTab('Plans');
  await app.openTab('Me');

  await expect(app.getButton('Appearance')).toBeVisible();
});

test('two quick taps on "Another prompt" skip two prompts', async ({
  couple: { ann },
  openSegment,
}) => {
  const app = await openSegment(ann, 'Together', 'Reflection');
  const prompt = app.page.locator('[aria-live=polite]:visible');
  await app.page.clock.pauseAt('2027-01-08T12:10:00Z');
  await app.pressButton('Another prompt');
  const secondPrompt = await prompt.innerText();

  await app.pressButton('Another prompt');

  await expect(prompt).not.toHaveText(secondPrompt);
});

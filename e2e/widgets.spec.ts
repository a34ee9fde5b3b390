import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

const TEN_DAYS_AGO = '2026-12-29';

function getWidgetContent({ page }: AppDriver) {
  return page.evaluate('standIns.widgets.getContent()');
}

test('acceptance 3: Home and the widget both show 11 for a start date 10 days ago', async ({
  server,
  openApp,
}) => {
  const { ann } = await server.createPairedUsers(TEN_DAYS_AGO);

  const app = await openApp(ann);

  await expect(app.getText('Day 11')).toBeVisible();
  await expect.poll(() => getWidgetContent(app)).toMatchObject({ dayCount: '11' });
});

test("the widget counts down to the partner's new anniversary", async ({ server, openApp }) => {
  const { ann, ben } = await server.createPairedUsers(TEN_DAYS_AGO);
  const app = await openApp(ann);
  await expect.poll(() => getWidgetContent(app)).not.toBeNull();

  await ben.createRecord('anniversaries', {
    title: 'First date',
    date: '2026-02-14',
    recursYearly: true,
  });

  await expect
    .poll(() => getWidgetContent(app))
    .toMatchObject({ anniversaryTitle: 'First date', anniversaryCountdown: 'in 37 days' });
});

test('the widget is neutral after sign-out', async ({ server, openApp }) => {
  const { ann } = await server.createPairedUsers(TEN_DAYS_AGO);
  const app = await openApp(ann);
  await expect.poll(() => getWidgetContent(app)).not.toBeNull();

  await app.openTab('Me');
  await app.pressButton('Privacy and account');
  await app.pressButton('Sign out');
  await app.pressButton('Sign out');

  await expect.poll(() => getWidgetContent(app)).toBeNull();
});

test('a tap on the question widget opens the question that it shows', async ({
  server,
  openApp,
}) => {
  const { ann } = await server.createPairedUsers(TEN_DAYS_AGO);
  const app = await openApp(ann);
  await expect.poll(() => getWidgetContent(app)).not.toBeNull();
  const questionText = await app.page.evaluate<string>(
    'standIns.widgets.getQuestionContent().text',
  );

  await app.page.evaluate('standIns.widgets.tapQuestionWidget()');

  await expect(app.getField('Your answer')).toBeVisible();
  await expect(app.getText(questionText)).toBeVisible();
});

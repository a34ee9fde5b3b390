/** Opens the money that release 0.1.0 stored, offline. */
import { screen } from '@testing-library/react-native';

import {
  createUpgradedEnvironment,
  ESTABLISHED_COUPLE,
  NEW_COUPLE,
} from '@/testing/release-storage';
import { openTab, pressButton, renderSignedOutApp } from '@/testing/render-app';

async function openSegment(fixture, segment: string) {
  const environment = createUpgradedEnvironment(fixture);
  await renderSignedOutApp(environment);
  await openTab('Plans');
  await openTab(segment);
}

test.each([
  ['synced', ESTABLISHED_COUPLE, 'Goal €3,500', '€375.50'],
  ['queued', NEW_COUPLE, 'Goal ¥600,000', '¥585,000 to go'],
])('a %s goal shows with its queued amounts', async (_name, fixture, goalText, progressText) => {
  await openSegment(fixture, 'Fund');

  expect(await screen.findByText(goalText)).toBeOnTheScreen();
  expect(screen.getByText(progressText)).toBeOnTheScreen();
});

test("synced and queued prices take the fund's currency", async () => {
  await openSegment(ESTABLISHED_COUPLE, 'Wishlist');

  expect(await screen.findByText('€45.50')).toBeOnTheScreen();
  expect(screen.getByText('€89.99')).toBeOnTheScreen();
});

test("the draft of a wish keeps the fund's currency", async () => {
  await openSegment(ESTABLISHED_COUPLE, 'Wishlist');

  await pressButton('Add a wish');

  expect(await screen.findByText('Saves as €19.90')).toBeOnTheScreen();
});

test.each([
  ['Add a contribution', 'Draft contribution', ESTABLISHED_COUPLE],
  ['Edit goal', 'Draft goal edit', ESTABLISHED_COUPLE],
  ['Add another goal', 'Draft goal', NEW_COUPLE],
])('"%s" restores %j', async (buttonName, expectedText, fixture) => {
  await openSegment(fixture, 'Fund');

  await pressButton(buttonName);

  expect(await screen.findByDisplayValue(expectedText)).toBeOnTheScreen();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BEN } from '@/testing/fixtures';
import { fillField, findButton, pressButton } from '@/testing/render-app';
import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

const CAMERA = { title: 'Camera', price: '120', currency: 'EUR', linkText: 'example.com/camera' };

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

function addWish(fields = {}) {
  environment.api.addRecord('wishItems', { id: 'wish-id', ...CAMERA, got: false, ...fields }, BEN);
}

function addGiftIdea(fields = {}) {
  environment.api.addRecord('giftIdeas', { ...CAMERA, wishItemId: 'wish-id', ...fields });
}

async function renderPartnerFilter() {
  await renderSegment(environment, 'Plans', 'Wishlist');
  await fireEvent.press(await screen.findByRole('radio', { name: 'For Ben' }));
}

function expectGiftIdeas(expectedRecords: object[]) {
  return waitFor(() =>
    expect(environment.api.listRecords('giftIdeas')).toMatchObject(expectedRecords),
  );
}

test('"I\'ll get this" writes a gift idea and nothing to the wish', async () => {
  addWish();
  await renderPartnerFilter();

  await pressButton("I'll get this: Camera");

  await expectGiftIdeas([{ ...CAMERA, wishItemId: 'wish-id' }]);
  expect(environment.api.requests.filter(({ route }) => route.includes('wish-items'))).toEqual([]);
});

test('a second press deletes the gift idea', async () => {
  addWish();
  addGiftIdea();
  await renderPartnerFilter();

  await pressButton("You're getting this: Camera");

  await expectGiftIdeas([]);
});

test('a second press keeps a gift idea that has a note', async () => {
  addWish();
  addGiftIdea({ note: 'In black' });
  await renderPartnerFilter();

  await pressButton("You're getting this: Camera");

  await expectGiftIdeas([{ note: 'In black', wishItemId: null }]);
});

test('"+" under the partner\'s filter adds a private gift idea', async () => {
  await renderPartnerFilter();
  await pressButton('Add a gift idea');
  await fillField('Title', 'Scarf');

  await pressButton('Save');

  await expectGiftIdeas([{ title: 'Scarf', price: null, currency: null }]);
});

test('the giver is told that the wish was deleted', async () => {
  addGiftIdea();

  await renderSegment(environment, 'Plans', 'Wishlist');

  expect(await screen.findByText(/^Ben removed the wish "Camera"/)).toBeOnTheScreen();
});

test('the giver is told that the partner got the wish', async () => {
  addWish({ got: true });
  addGiftIdea();

  await renderSegment(environment, 'Plans', 'Wishlist');

  expect(await screen.findByText(/^Ben now has "Camera"/)).toBeOnTheScreen();
});

test('the idea of a deleted wish stays after its notice is dismissed', async () => {
  addGiftIdea();
  await renderPartnerFilter();

  await pressButton('Dismiss');

  await waitFor(() => expect(screen.queryByText(/^Ben removed the wish/)).toBeNull());
  expect(await findButton(/Camera/)).toBeOnTheScreen();
});

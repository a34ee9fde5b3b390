import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BEN } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/render-app';
import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

async function renderWishlist() {
  environment.api.addRecord('wishItems', { title: 'Knife', price: '40', got: false });
  environment.api.addRecord('wishItems', { title: 'Socks', got: true });
  environment.api.addRecord('wishItems', { title: 'Camera', got: false }, BEN);
  await renderSegment(environment, 'Plans', 'Wishlist');
  await screen.findByText('Knife');
}

test.each([
  ['Mine', ['Knife', 'Socks']],
  ["Ben's", ['Camera']],
  ['Got it', ['Socks']],
])('the %s filter shows %j', async (name, expectedTitles) => {
  await renderWishlist();

  await fireEvent.press(screen.getByRole('radio', { name }));

  const titles = screen.getAllByText(/^(Knife|Socks|Camera)$/).map(({ props }) => props.children);
  expect(titles).toEqual(expectedTitles);
});

test("prices use the phone's currency until there is a fund", async () => {
  await renderWishlist();

  expect(screen.getByText('$40')).toBeOnTheScreen();
});

test("prices use the fund's currency", async () => {
  environment.api.fund = { goalName: 'Japan', goalAmount: '1000', currency: 'JPY' };

  await renderWishlist();

  expect(screen.getByText('¥40')).toBeOnTheScreen();
});

test('the checkbox marks a wish as got', async () => {
  await renderWishlist();

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Got it: Knife' }));

  await waitFor(() => expect(environment.api.listRecords('wishItems')[0].got).toBe(true));
});

test("the partner's wish has no controls", async () => {
  await renderWishlist();

  expect(screen.queryByRole('checkbox', { name: /Camera/ })).toBeNull();
  expect(screen.queryByRole('button', { name: /Camera/ })).toBeNull();
});

test('emptying the price removes it', async () => {
  await renderWishlist();
  await pressButton(/Knife/);
  await fillField('Price', ' ');

  await pressButton('Save');

  await waitFor(() => expect(environment.api.listRecords('wishItems')[0].price).toBeNull());
});

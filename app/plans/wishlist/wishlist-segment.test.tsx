import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BEN } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/render-app';
import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

async function renderWishlist(knifeFields = {}) {
  const knife = { title: 'Knife', price: '40', currency: 'EUR', got: false, ...knifeFields };
  environment.api.addRecord('wishItems', knife);
  environment.api.addRecord('wishItems', { title: 'Socks', got: true });
  environment.api.addRecord('wishItems', { title: 'Camera', got: false }, BEN);
  await renderSegment(environment, 'Plans', 'Wishlist');
  await screen.findByText('Knife');
}

test.each([
  ['Mine', ['Knife', 'Socks']],
  ['For Ben', ['Camera']],
  ['Got it', ['Socks']],
])('the %s filter shows %j', async (name, expectedTitles) => {
  await renderWishlist();

  await fireEvent.press(screen.getByRole('radio', { name }));

  const titles = screen.getAllByText(/^(Knife|Socks|Camera)$/).map(({ props }) => props.children);
  expect(titles).toEqual(expectedTitles);
});

async function selectYen(buttonName: string) {
  await pressButton(buttonName);
  await fireEvent.changeText(await screen.findByPlaceholderText('Search currencies'), 'yen');
  await pressButton(/Japanese Yen/);
}

test("a price shows in its own currency, not the phone's or a goal's", async () => {
  environment.api.addRecord('funds', { goalName: 'Japan', goalAmount: '1000', currency: 'JPY' });

  await renderWishlist();

  expect(screen.getByText('€40')).toBeOnTheScreen();
});

test('a price is checked again in a newly chosen currency', async () => {
  await renderWishlist({ price: '89.99' });
  await pressButton(/Knife/);
  await selectYen('Currency: Euro');

  await pressButton('Save');

  expect(await screen.findByText('Use a whole number for this currency.')).toBeOnTheScreen();
});

describe('a price without a currency', () => {
  beforeEach(() => renderWishlist({ currency: null }));

  test('shows as a bare number', () => {
    expect(screen.getByText('40')).toBeOnTheScreen();
  });

  test('takes the currency that its owner chooses', async () => {
    await pressButton('Choose a currency');
    await selectYen('Currency');

    await pressButton('Save');

    expect(await screen.findByText('¥40')).toBeOnTheScreen();
  });

  test('stays so when the title is edited', async () => {
    await pressButton(/Knife/);
    await fillField('Title', 'Bread knife');

    await pressButton('Save');

    await waitFor(() =>
      expect(environment.api.listRecords('wishItems')[0]).toMatchObject({
        title: 'Bread knife',
        price: '40',
        currency: null,
      }),
    );
  });

  test('needs a currency once it changes', async () => {
    await pressButton(/Knife/);
    await fillField('Price', '45');

    await pressButton('Save');

    expect(await screen.findByText('Choose a currency for this price.')).toBeOnTheScreen();
  });
});

test("a link is a button with the site's name", async () => {
  await renderWishlist({ linkText: 'https://www.example.com/knives/1' });

  await fireEvent.press(screen.getByRole('link', { name: 'example.com' }));

  expect(environment.adapters.system.openBrowser).toHaveBeenCalledWith(
    'https://www.example.com/knives/1',
  );
});

test("a shop's name is shown once, with the wish's title", async () => {
  await renderWishlist({ linkText: 'the corner shop' });

  expect(screen.getByRole('button', { name: /Knife/ })).toContainElement(
    screen.getByText('the corner shop'),
  );
});

test('the checkbox marks a wish as got', async () => {
  await renderWishlist();

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Got it: Knife' }));

  await waitFor(() => expect(environment.api.listRecords('wishItems')[0].got).toBe(true));
});

test("the partner's wish can be neither edited nor marked as got", async () => {
  await renderWishlist();

  expect(screen.queryByRole('checkbox', { name: /Camera/ })).toBeNull();
  expect(screen.getByRole('button', { name: /Camera/ })).toHaveAccessibleName(
    "I'll get this: Camera",
  );
});

test('emptying the price removes it', async () => {
  await renderWishlist();
  await pressButton(/Knife/);
  await fillField('Price', ' ');

  await pressButton('Save');

  await waitFor(() => expect(environment.api.listRecords('wishItems')[0].price).toBeNull());
});

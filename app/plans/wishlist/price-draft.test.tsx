import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, restartApp } from '@/testing/render-app';
import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

const WISH = { id: 'wish-id', title: 'Lamp', linkText: null, got: false };

test('a drafted price keeps its currency when another phone changes that of the wish', async () => {
  const environment = new TestEnvironment();
  environment.api.addRecord('wishItems', { ...WISH, price: '90', currency: 'EUR' });
  await renderSegment(environment, 'Plans', 'Wishlist');
  await pressButton(/^Lamp/);
  await fillField('Price', '80');

  environment.api.addRecord('wishItems', { ...WISH, price: '12000', currency: 'JPY' });
  await restartApp(environment);
  await openTab('Plans');
  await openTab('Wishlist');
  await pressButton(/¥12,000/);

  expect(await screen.findByText(/^Saves as €80/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { createUpgradedEnvironment, ESTABLISHED_COUPLE } from '@/testing/release-storage';
import { openTab, pressButton, renderSignedOutApp } from '@/testing/render-app';

test('only what the user muted in release 0.1.0 is off', async () => {
  await renderSignedOutApp(createUpgradedEnvironment(ESTABLISHED_COUPLE));
  await openTab('Me');

  await pressButton(/^Notifications/);

  await screen.findByRole('switch', { name: 'Questions' });
  expect(screen.getByRole('switch', { checked: false })).toHaveAccessibleName('Signals');
});

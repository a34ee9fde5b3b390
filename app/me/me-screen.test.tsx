import { fireEvent, screen } from '@testing-library/react-native';

import { PALETTES } from '@/constants/palettes';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  renderSignedOutApp,
  restartApp,
} from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

test('About says before sign-in that the operator can read stored data', async () => {
  await renderSignedOutApp(environment);

  await pressButton("What Twinleaf is, and isn't");

  expect(
    await screen.findByText(/Can read everything.*isn't end-to-end encrypted/),
  ).toBeOnTheScreen();
});

describe('on the Me tab', () => {
  beforeEach(async () => {
    await renderApp(environment);
    await openTab('Me');
  });

  test('the disclaimer is shown', async () => {
    expect(
      await screen.findByText('Twinleaf is not a dating, therapy or medical product.'),
    ).toBeOnTheScreen();
  });

  test('an edited name is shown after saving', async () => {
    await pressButton(/Paired with Ben/);
    await fillField('Your name', 'Annie');

    await pressButton('Save');

    expect(await screen.findByText('Annie')).toBeOnTheScreen();
  });

  test('the chosen appearance survives a restart', async () => {
    await pressButton('Appearance');
    await fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
    await fireEvent.press(screen.getByRole('radio', { name: 'Meadow' }));

    await restartApp(environment);

    expect(await screen.findByText('Ann & Ben')).toHaveStyle({ color: PALETTES.meadow.dark.text });
  });
});

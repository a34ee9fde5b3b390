import { screen } from '@testing-library/react-native';

import { fillField, findTab, openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

beforeEach(async () => {
  await renderApp(new TestEnvironment());
  await openTab('Me');
  await pressButton(/Paired with Ben/);
});

test('an unchanged profile closes without a question', async () => {
  await pressButton('Back');

  expect(await findTab('Me')).toBeOnTheScreen();
});

describe('a changed profile', () => {
  beforeEach(() => fillField('Your name', 'Annie'));

  test('stays open after "Keep editing"', async () => {
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Annie');
  });

  test('closes after "Discard"', async () => {
    await pressButton('Back');

    await pressButton('Discard');

    expect(await findTab('Me')).toBeOnTheScreen();
  });

  test('closes without a question once it is saved', async () => {
    await pressButton('Save');

    expect(await findTab('Me')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ANN } from '@/testing/fixtures';
import { pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

import { PairedRoot } from './navigation/paired-root';

jest.mock('./navigation/paired-root', () => ({ PairedRoot: jest.fn() }));

let environment;

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(PairedRoot).mockImplementation(() => {
    throw new TypeError('Render failed');
  });
  environment = new TestEnvironment();
  await renderApp(environment);
  await screen.findByText('Something went wrong');
});

test('a render error is reported with the user id', () => {
  expect(environment.adapters.crashReporter.reports).toEqual([
    { userId: ANN.id, error: new Error('TypeError') },
  ]);
});

test('"Try again" returns to the app', async () => {
  jest.mocked(PairedRoot).mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Try again');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';

import { buildTheme } from '@/constants/theme';

import { Button } from './button';

beforeEach(() =>
  render(
    <ThemeProvider theme={buildTheme('blossom', 'light')}>
      <Button label="Save" onPress={jest.fn()} />
    </ThemeProvider>,
  ),
);

test("the theme's tokens reach the native style", () => {
  expect(screen.getByRole('button')).toHaveStyle({ backgroundColor: '#2C6AA3', minHeight: 50 });
});

test('a pressed button is dimmed', async () => {
  const touchEvent = { persist: jest.fn(), nativeEvent: {}, currentTarget: { measure: jest.fn() } };

  await fireEvent(screen.getByRole('button'), 'responderGrant', touchEvent);

  expect(screen.getByRole('button')).toHaveStyle({ opacity: 0.6 });
});

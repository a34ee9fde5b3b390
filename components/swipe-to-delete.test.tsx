import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ThemeProvider } from 'styled-components/native';

import { buildTheme } from '@/constants/theme';

import { AppText } from './app-text';
import { SwipeToDelete } from './swipe-to-delete';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a tap on an open row closes it', async () => {
  const rowRef = createRef();
  await render(
    <ThemeProvider theme={buildTheme('blossom', 'light')}>
      {/* Jest's native driver reports no animated values. */}
      <SwipeToDelete
        ref={rowRef}
        useNativeDriver={false}
        deleteLabel="Delete wish"
        onDelete={jest.fn()}
      >
        <AppText>Wool socks</AppText>
      </SwipeToDelete>
    </ThemeProvider>,
  );
  await act(() => rowRef.current.manuallySwipeRow(-84));
  await act(() => jest.runAllTimersAsync());
  expect(screen.getByLabelText('Delete wish')).toBeOnTheScreen();

  const topmostView = screen.getByText('Wool socks').parent.children.at(-1);
  await fireEvent.press(topmostView);
  await act(() => jest.runAllTimersAsync());

  expect(screen.queryByLabelText('Delete wish')).toBeNull();
});

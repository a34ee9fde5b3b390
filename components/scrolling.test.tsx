import { act, screen } from '@testing-library/react-native';

import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

test('pull to refresh syncs', async () => {
  const environment = new TestEnvironment();
  await renderSegment(environment, 'Together', 'Gratitude');
  environment.api.addRecord('gratitudes', { text: 'Tea' });
  const [scrollView] = screen.root.queryAll(({ props }) => props.refreshControl);

  await act(() => scrollView.props.refreshControl.props.onRefresh());

  expect(await screen.findByText('Tea')).toBeOnTheScreen();
});

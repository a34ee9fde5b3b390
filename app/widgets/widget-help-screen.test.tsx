import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildQuestion, TODAY } from '@/testing/fixtures';
import { openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';
import { WIDGET_DATA } from '@/testing/widget-fixtures';

beforeEach(async () => {
  const environment = new TestEnvironment();
  environment.api.couple.startDate = WIDGET_DATA.startDate;
  environment.api.addRecord('anniversaries', WIDGET_DATA.anniversaries[0]);
  await renderApp(environment);
  await openTab('Me');
  await pressButton(/Widgets/);
});

test("each of this phone's widgets has a preview with the live day count", async () => {
  expect(await screen.findAllByText('11')).toHaveLength(Platform.select({ ios: 3, android: 2 }));
});

test('the medium preview shows the live countdown', async () => {
  expect(await screen.findByText('in 37 days')).toBeOnTheScreen();
});

test('the steps are those of this phone', async () => {
  const expectedStep = Platform.select({ ios: /^Tap Edit/, android: /^Tap Widgets/ });

  expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
});

test("the question preview shows today's question", async () => {
  expect(await screen.findByText(buildQuestion(TODAY).text)).toBeOnTheScreen();
});

test("the medium preview shows the anniversary's own title only on iOS", async () => {
  const expectedTitle = Platform.select({ ios: 'First date', android: 'Next anniversary' });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import { buildQuestion, TODAY } from '@/testing/fixtures';
import { findTab, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

test("a tap that launches the app opens today's question", async () => {
  environment.adapters.widgets.tapQuestionWidget();

  await renderApp(environment);

  expect(await screen.findByLabelText('Your answer')).toBeOnTheScreen();
  expect(screen.getByText(buildQuestion(TODAY).text)).toBeOnTheScreen();
});

test("a tap that resumes the app on a later day opens that day's question", async () => {
  await renderApp(environment);
  await findTab('Home');
  environment.now = new Date('2027-01-09T08:00:00Z');

  await act(() => environment.adapters.widgets.tapQuestionWidget());
  await act(() => environment.emitForeground());

  expect(await screen.findByLabelText('Your answer')).toBeOnTheScreen();
  expect(screen.getByText(buildQuestion('2027-01-09').text)).toBeOnTheScreen();
});

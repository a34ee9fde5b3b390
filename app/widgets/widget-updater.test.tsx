import { act, waitFor } from '@testing-library/react-native';

import { addSeenReveal } from '@/testing/questions';
import { renderApp, renderSignedOutApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';
import { WIDGET_DATA } from '@/testing/widget-fixtures';

let environment;
let widgets;

async function renderUntilWidgetsUpdate() {
  await renderApp(environment);
  await waitFor(() => expect(widgets.data).not.toBeNull());
}

beforeEach(() => {
  environment = new TestEnvironment();
  widgets = environment.adapters.widgets;
  environment.api.couple.startDate = WIDGET_DATA.startDate;
  environment.api.addRecord('anniversaries', WIDGET_DATA.anniversaries[0]);
});

test('the widgets receive the dates and the questions, and no answer', async () => {
  addSeenReveal(environment);

  await renderApp(environment);

  await waitFor(() => expect(widgets.data).toEqual(WIDGET_DATA));
});

test("the widgets use the profile's time zone, not the phone's", async () => {
  environment.api.user.timeZone = 'Pacific/Auckland';

  await renderUntilWidgetsUpdate();

  expect(widgets.getContent(environment.now).dayCount).toBe('12');
});

test("the widgets follow the partner's edit of the start date", async () => {
  await renderUntilWidgetsUpdate();

  environment.api.couple.startDate = '2020-01-01';
  await act(() => environment.emitForeground());

  await waitFor(() => expect(widgets.data.startDate).toBe('2020-01-01'));
});

test('the widgets are written again when the app returns on a later day', async () => {
  await renderUntilWidgetsUpdate();
  const updateWidgets = jest.spyOn(widgets, 'updateWidgets');
  environment.api.setHandler('GET /sync', () => new Response(null, { status: 503 }));

  environment.now = new Date('2027-01-09T08:00:00Z');
  await act(() => environment.emitForeground());

  expect(updateWidgets).toHaveBeenCalledWith({
    ...WIDGET_DATA,
    questions: WIDGET_DATA.questions.slice(0, -1),
  });
});

test('the widgets become neutral when the partner unpairs', async () => {
  await renderUntilWidgetsUpdate();

  environment.api.user.coupleId = null;
  await act(() => environment.emitForeground());

  await waitFor(() => expect(widgets.data).toBeNull());
});

test('the widgets become neutral on a signed-out launch', async () => {
  widgets.data = WIDGET_DATA;

  await renderSignedOutApp(environment);

  await waitFor(() => expect(widgets.data).toBeNull());
});

test('a failed widget update is reported', async () => {
  jest.spyOn(widgets, 'updateWidgets').mockRejectedValueOnce(new Error('Storage is full'));

  await renderApp(environment);

  await waitFor(() => expect(environment.adapters.crashReporter.reports).toHaveLength(1));
});

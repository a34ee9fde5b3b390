import { createWidget } from 'expo-widgets';

import { buildQuestion, NOW, TODAY } from '@/testing/fixtures';
import { WIDGET_DATA } from '@/testing/widget-fixtures';

import { updateIosWidgets } from './ios-widgets';

jest.mock('expo-widgets', () => ({
  createWidget: jest.fn((name) => ({ name, updateSnapshot: jest.fn(), updateTimeline: jest.fn() })),
}));

const widgets = jest.mocked(createWidget).mock.results.map(({ value }) => value);

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

describe.each([
  ['DaysTogether', { dayCount: '11' }],
  ['TodaysQuestion', { text: buildQuestion(TODAY).text }],
])('%s', (widgetName, expectedContent) => {
  const widget = widgets.find(({ name }) => name === widgetName);

  test("receives a timeline that starts with today's content", async () => {
    await updateIosWidgets(WIDGET_DATA);

    const [timeline] = widget.updateTimeline.mock.lastCall;
    expect(timeline[0].props.content).toMatchObject(expectedContent);
  });

  test('receives empty props for null', async () => {
    await updateIosWidgets(null);

    expect(widget.updateSnapshot).toHaveBeenCalledWith({});
  });
});

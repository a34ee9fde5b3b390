import { createWidget } from 'expo-widgets';

import { WIDGET_DATA } from '@/testing/widget-fixtures';

import { iosWidgets } from './ios-widgets';

jest.mock('expo-widgets', () => ({
  createWidget: jest.fn(() => ({ updateSnapshot: jest.fn(), updateTimeline: jest.fn() })),
}));

const widget = jest.mocked(createWidget).mock.results[0].value;

afterEach(() => jest.clearAllMocks());

test('data becomes a timeline of more than a year', async () => {
  await iosWidgets.updateWidgets(WIDGET_DATA);

  expect(widget.updateTimeline.mock.lastCall[0].length).toBeGreaterThan(366);
});

test('null replaces the timeline with empty props', async () => {
  await iosWidgets.updateWidgets(null);

  expect(widget.updateSnapshot).toHaveBeenCalledWith({});
});

test('a timeline that was being built at sign-out is discarded', async () => {
  await Promise.all([iosWidgets.updateWidgets(WIDGET_DATA), iosWidgets.updateWidgets(null)]);

  expect(widget.updateTimeline).not.toHaveBeenCalled();
});

/** The library builds its view tree from the real layout; only its native module is mocked. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules } from 'react-native';

import { PALETTES } from '@/constants/palettes';
import { buildQuestion, NOW, TODAY } from '@/testing/fixtures';
import { WIDGET_DATA } from '@/testing/widget-fixtures';
import WIDGET_NAMES from '@/widgets/widget-names.json';

import { registerAndroidWidgetTask, updateAndroidWidgets } from './android-widgets';

const mockFiles = new Map<string, string>();

jest.mock('expo-file-system', () => ({
  Paths: {},
  File: jest.fn((_directory, name) => ({ write: (text) => mockFiles.set(name, text) })),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-android-widget', () => {
  const { NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = 'android';
  NativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName: string) => [{ widgetName, widgetId: 1 }],
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

const {
  small: androidSmall,
  medium: androidMedium,
  question: androidQuestion,
} = WIDGET_NAMES.android;

async function updateWidgets(data) {
  await updateAndroidWidgets(data);
  // The library does not await its drawing.
  await jest.runAllTimersAsync();
}

function runPeriodicRefresh(widgetName: string) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerAndroidWidgetTask();
  const [, getTask] = registerTask.mock.lastCall;
  return getTask()({ widgetName, widgetId: 1, widgetAction: 'WIDGET_UPDATE' });
}

function getDrawnViews(widgetName: string) {
  const { calls } = NativeModules.AndroidWidget.drawWidgetById.mock;
  return calls.findLast(([, name]) => name === widgetName)[0];
}

function listTexts({ props, children }) {
  return props.text ? [props.text] : children.flatMap(listTexts);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());

test('the small widget shows the day count', async () => {
  await updateWidgets(WIDGET_DATA);

  expect(listTexts(getDrawnViews(androidSmall).light)).toEqual(['11', 'days together']);
});

test('the medium widget adds the next anniversary, without the title that a partner typed', async () => {
  await updateWidgets(WIDGET_DATA);

  expect(listTexts(getDrawnViews(androidMedium).light)).toEqual([
    '11',
    'days together',
    'Next anniversary',
    'in 37 days',
    expect.stringContaining('14'),
  ]);
});

test('TalkBack reads the content', async () => {
  await updateWidgets(WIDGET_DATA);

  expect(getDrawnViews(androidMedium).light.props.accessibilityLabel).toBe(
    '11 days together\nNext anniversary\nin 37 days',
  );
});

test('a tap opens the app', async () => {
  await updateWidgets(WIDGET_DATA);

  expect(getDrawnViews(androidSmall).light.props.clickAction).toBe('OPEN_APP');
});

test.each(['light', 'dark'])('the %s view uses the chosen palette', async (colorScheme) => {
  await updateWidgets({ ...WIDGET_DATA, paletteId: 'meadow' });

  expect(getDrawnViews(androidSmall)[colorScheme].props.backgroundGradient.from).toBe(
    PALETTES.meadow[colorScheme].primaryTint,
  );
});

test.each([
  ['2027-01-08T23:59:00-05:00', '11'],
  ['2027-01-09T00:00:00-05:00', '12'],
  ['2028-01-09T00:00:00-05:00', '377'],
])('a periodic refresh at %s in New York shows %s', async (instant, expectedDayCount) => {
  await updateWidgets({ ...WIDGET_DATA, timeZone: 'America/New_York' });
  jest.setSystemTime(new Date(instant));

  await runPeriodicRefresh(androidSmall);

  expect(listTexts(getDrawnViews(androidSmall).light)).toContain(expectedDayCount);
});

test.each(Object.values(WIDGET_NAMES.android))('null makes %s neutral', async (widgetName) => {
  await updateWidgets(WIDGET_DATA);

  await updateWidgets(null);

  expect(listTexts(getDrawnViews(widgetName).light)).toEqual(['Twinleaf']);
});

test('a widget added before the first launch is neutral', async () => {
  await runPeriodicRefresh(androidMedium);

  expect(listTexts(getDrawnViews(androidMedium).light)).toEqual(['Twinleaf']);
});

test("the question widget shows today's question", async () => {
  await updateWidgets(WIDGET_DATA);

  expect(listTexts(getDrawnViews(androidQuestion).light)).toEqual([
    "Today's question",
    buildQuestion(TODAY).text,
  ]);
});

test('a tap on the question widget opens its URL', async () => {
  await updateWidgets(WIDGET_DATA);

  expect(getDrawnViews(androidQuestion).light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'twinleaf://question' },
  });
});

test("a refresh stores the next alarm's time", async () => {
  await updateWidgets(WIDGET_DATA);
  jest.setSystemTime(new Date('2027-01-09T00:05Z'));

  await runPeriodicRefresh(androidSmall);

  expect(mockFiles.get('widget-refresh-time')).toBe(String(Date.parse('2027-01-10T00:00Z')));
});

test('data that version 0.1.0 stored, without questions, is drawn', async () => {
  await AsyncStorage.setItem(
    'widget-data',
    JSON.stringify({ ...WIDGET_DATA, questions: undefined }),
  );

  await runPeriodicRefresh(androidSmall);

  expect(listTexts(getDrawnViews(androidSmall).light)).toContain('11');
});

test('the headless task draws in the stored language', async () => {
  await updateWidgets(WIDGET_DATA);
  await AsyncStorage.setItem('preferences', '{"language":"zh-Hans"}');

  await runPeriodicRefresh(androidMedium);

  expect(listTexts(getDrawnViews(androidMedium).light)).toContain('2月14日');
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import type { ReactElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { ColorScheme } from '@/constants/palettes';
import { buildTheme } from '@/constants/theme';
import { activateLanguage } from '@/services/language';
import { PreferenceStore } from '@/services/preferences';
import { getLocalDate } from '@/utils/dates';
import { DayCountWidget, NeutralWidget, QuestionWidget } from '@/widgets/android-layouts';
import { findNextRefreshInstant } from '@/widgets/android-refresh';
import { buildQuestionContent } from '@/widgets/question-content';
import { buildWidgetContent, redactTypedText, type WidgetData } from '@/widgets/widget-content';
import WIDGET_NAMES from '@/widgets/widget-names.json';

import { parseStoredJson } from '../storage';

const WIDGET_DATA_KEY = 'widget-data';
/** plugins/widget-refresh/ScheduledWidgetProvider.java sets its alarm from this file. */
const REFRESH_TIME_FILE_NAME = 'widget-refresh-time';

async function readStoredData(): Promise<WidgetData | null> {
  const data = parseStoredJson<WidgetData>(await AsyncStorage.getItem(WIDGET_DATA_KEY));
  // Version 0.1.0 stored no questions, and the task can run before the upgraded app first opens.
  return data && { ...data, questions: data.questions ?? [] };
}

function storeNextRefreshTime(data: WidgetData | null): void {
  if (!data) return;
  const refreshTimeMs = findNextRefreshInstant(data, new Date()).getTime();
  new File(Paths.document, REFRESH_TIME_FILE_NAME).write(String(refreshTimeMs));
}

function renderLayout(
  widgetName: string,
  data: WidgetData | null,
  colorScheme: ColorScheme,
): ReactElement {
  const theme = buildTheme(data?.paletteId ?? 'blossom', colorScheme);
  if (!data) return <NeutralWidget theme={theme} />;
  const now = new Date();
  if (widgetName === WIDGET_NAMES.android.question) {
    return <QuestionWidget theme={theme} content={buildQuestionContent(data, now)} />;
  }
  return (
    <DayCountWidget
      theme={theme}
      size={widgetName === WIDGET_NAMES.android.medium ? 'medium' : 'small'}
      content={buildWidgetContent(redactTypedText(data), getLocalDate(now, data.timeZone))}
    />
  );
}

async function renderStoredData({ widgetName }: WidgetInfo): Promise<WidgetRepresentation> {
  const data = await readStoredData();
  return {
    light: renderLayout(widgetName, data, 'light'),
    dark: renderLayout(widgetName, data, 'dark'),
  };
}

/**
 * Android runs this task to redraw a widget without opening the app. No component mounts then, so
 * an entry point must call this while its module loads.
 */
export function registerAndroidWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const preferences = new PreferenceStore(AsyncStorage);
    await preferences.loadPreferences();
    activateLanguage(preferences.state.getState().language);
    renderWidget(await renderStoredData(widgetInfo));
    storeNextRefreshTime(await readStoredData());
  });
}

export async function updateAndroidWidgets(data: WidgetData | null): Promise<void> {
  await AsyncStorage.setItem(WIDGET_DATA_KEY, JSON.stringify(data));
  for (const widgetName of Object.values(WIDGET_NAMES.android)) {
    await requestWidgetUpdate({ widgetName, renderWidget: renderStoredData });
  }
  storeNextRefreshTime(data);
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { buildTheme } from '@/constants/theme';
import { getLocalDate } from '@/utils/dates';
import { AndroidWidget } from '@/widgets/android-widget';
import { buildWidgetContent, type WidgetData } from '@/widgets/widget-content';
import WIDGET_NAMES from '@/widgets/widget-names.json';

import { parseStoredJson } from '../storage';
import type { Widgets } from '../widgets';

const WIDGET_DATA_KEY = 'widget-data';

async function renderStoredData({ widgetName }: WidgetInfo): Promise<WidgetRepresentation> {
  const data = parseStoredJson<WidgetData>(await AsyncStorage.getItem(WIDGET_DATA_KEY));
  const content = data && buildWidgetContent(data, getLocalDate(new Date(), data.timeZone));
  const paletteId = data?.paletteId ?? 'blossom';
  const size = widgetName === WIDGET_NAMES.androidMedium ? 'medium' : 'small';
  return {
    light: <AndroidWidget theme={buildTheme(paletteId, 'light')} size={size} content={content} />,
    dark: <AndroidWidget theme={buildTheme(paletteId, 'dark')} size={size} content={content} />,
  };
}

/**
 * Android runs this task to redraw a widget without opening the app. No component mounts then, so
 * an entry point must call this while its module loads.
 */
export function registerAndroidWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(await renderStoredData(widgetInfo)),
  );
}

export const androidWidgets: Widgets = {
  async updateWidgets(data) {
    await AsyncStorage.setItem(WIDGET_DATA_KEY, JSON.stringify(data));
    for (const widgetName of [WIDGET_NAMES.androidSmall, WIDGET_NAMES.androidMedium]) {
      await requestWidgetUpdate({ widgetName, renderWidget: renderStoredData });
    }
  },
};

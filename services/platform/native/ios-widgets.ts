import { createWidget } from 'expo-widgets';

import { IosDayCountWidget } from '@/widgets/ios-day-count-widget';
import { IosQuestionWidget } from '@/widgets/ios-question-widget';
import { buildDayCountTimeline, buildQuestionTimeline } from '@/widgets/ios-timeline';
import type { WidgetData } from '@/widgets/widget-content';
import WIDGET_NAMES from '@/widgets/widget-names.json';

const dayCountWidget = createWidget(WIDGET_NAMES.ios.dayCount, IosDayCountWidget);
const questionWidget = createWidget(WIDGET_NAMES.ios.question, IosQuestionWidget);

export async function updateIosWidgets(data: WidgetData | null): Promise<void> {
  if (!data) {
    dayCountWidget.updateSnapshot({});
    questionWidget.updateSnapshot({});
    return;
  }
  const now = new Date();
  dayCountWidget.updateTimeline(buildDayCountTimeline(data, now));
  questionWidget.updateTimeline(buildQuestionTimeline(data, now));
}

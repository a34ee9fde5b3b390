import { createWidget } from 'expo-widgets';

import { buildIosTimeline } from '@/widgets/ios-timeline';
import { IosWidget } from '@/widgets/ios-widget';
import WIDGET_NAMES from '@/widgets/widget-names.json';

import type { Widgets } from '../widgets';

const widget = createWidget(WIDGET_NAMES.ios, IosWidget);
let latestRevision = 0;

export const iosWidgets: Widgets = {
  async updateWidgets(data) {
    const revision = ++latestRevision;
    if (!data) return widget.updateSnapshot({});
    const timeline = await buildIosTimeline(data, new Date());
    // A later call, such as a sign-out's, can finish while the timeline is being built.
    if (revision === latestRevision) widget.updateTimeline(timeline);
  },
};

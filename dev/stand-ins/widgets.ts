import type { Widgets } from '@/services/platform/widgets';
import { getLocalDate } from '@/utils/dates';
import { buildWidgetContent, type WidgetContent, type WidgetData } from '@/widgets/widget-content';

export class FakeWidgets implements Widgets {
  data: WidgetData | null = null;

  async updateWidgets(data: WidgetData | null): Promise<void> {
    this.data = data;
  }

  /** Returns what a widget shows at `now`, or null in the neutral state. */
  getContent(now = new Date()): WidgetContent | null {
    return this.data && buildWidgetContent(this.data, getLocalDate(now, this.data.timeZone));
  }
}

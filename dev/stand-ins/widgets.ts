import type { Widgets } from '@/services/platform/widgets';
import { getLocalDate } from '@/utils/dates';
import { buildQuestionContent, type QuestionContent } from '@/widgets/question-content';
import { buildWidgetContent, type WidgetContent, type WidgetData } from '@/widgets/widget-content';

export class FakeWidgets implements Widgets {
  data: WidgetData | null = null;
  private readonly tapListeners = new Set<() => void>();
  private isTapPending = false;

  /** Returns what the day count widgets show at `now`, or null in the neutral state. */
  getContent(now = new Date()): WidgetContent | null {
    return this.data && buildWidgetContent(this.data, getLocalDate(now, this.data.timeZone));
  }

  getQuestionContent(now = new Date()): QuestionContent | null {
    return this.data && buildQuestionContent(this.data, now);
  }

  tapQuestionWidget(): void {
    this.isTapPending = this.tapListeners.size === 0;
    for (const listener of this.tapListeners) listener();
  }

  async updateWidgets(data: WidgetData | null): Promise<void> {
    this.data = data;
  }

  addQuestionTapListener(listener: () => void): () => void {
    this.tapListeners.add(listener);
    if (this.isTapPending) this.tapQuestionWidget();
    return () => void this.tapListeners.delete(listener);
  }
}

import type { WidgetData } from '@/widgets/widget-content';

export interface Widgets {
  /** Stores `data` and redraws the widgets. null shows the neutral state. The last call wins. */
  updateWidgets(data: WidgetData | null): Promise<void>;
  /**
   * Reports each tap on the question widget once, starting with one that no listener received, as
   * on a cold start. Returns the unsubscriber.
   */
  addQuestionTapListener(listener: () => void): () => void;
}

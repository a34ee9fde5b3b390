import type { WidgetData } from '@/widgets/widget-content';

export interface Widgets {
  /** Stores `data` and redraws the widgets. null shows the neutral state. The last call wins. */
  updateWidgets(data: WidgetData | null): Promise<void>;
}

import { useEffect } from 'react';

import { useToday } from '@/hooks/use-now';
import { useAdapters } from '@/hooks/use-services';

import { useWidgetData } from './use-widget-data';

/**
 * Writes the widgets' data on launch, when it changes, and when the app sees a new day. As a
 * component, it keeps those changes from re-rendering its parent.
 */
export function WidgetUpdater(): null {
  const { widgets, crashReporter } = useAdapters();
  const data = useWidgetData();
  const today = useToday();
  useEffect(() => {
    if (data) widgets.updateWidgets(data).catch((error) => crashReporter.reportError(error));
  }, [widgets, crashReporter, data, today]);
  return null;
}

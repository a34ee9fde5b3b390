package {{packageName}};

import android.content.BroadcastReceiver;
import android.content.Context;
import android.content.Intent;

import com.reactnativeandroidwidget.RNWidgetJsCommunication;

/** Receives ScheduledWidgetProvider's alarm, and runs the JavaScript task for each placed widget. */
public class WidgetRefreshReceiver extends BroadcastReceiver {
    private static final String[] WIDGET_NAMES = { {{widgetNames}} };

    @Override
    public void onReceive(Context context, Intent intent) {
        for (String widgetName : WIDGET_NAMES) {
            RNWidgetJsCommunication.requestWidgetUpdate(context, widgetName);
        }
    }
}

package {{packageName}};

import android.app.AlarmManager;
import android.app.PendingIntent;
import android.appwidget.AppWidgetManager;
import android.content.Context;
import android.content.Intent;

import com.reactnativeandroidwidget.RNWidgetProvider;

import java.io.File;
import java.io.FileNotFoundException;
import java.util.Scanner;

/** Sets the alarm on every update: when a widget is added, after a reboot, and every 30 minutes. */
public class ScheduledWidgetProvider extends RNWidgetProvider {
    /** services/platform/native/android-widgets.tsx writes this file, in epoch milliseconds. */
    private static final String REFRESH_TIME_FILE_NAME = "widget-refresh-time";
    /** The shortest window that Android 12 allows without the exact alarm permission. */
    private static final long ALARM_WINDOW_MS = 10 * 60 * 1000;

    @Override
    public void onUpdate(Context context, AppWidgetManager appWidgetManager, int[] appWidgetIds) {
        super.onUpdate(context, appWidgetManager, appWidgetIds);

        long refreshTimeMs = readRefreshTimeMs(context);
        if (refreshTimeMs <= System.currentTimeMillis()) {
            return;
        }
        // An equal PendingIntent replaces the previous alarm. RTC does not wake the phone.
        Intent intent = new Intent(context, WidgetRefreshReceiver.class);
        PendingIntent operation =
            PendingIntent.getBroadcast(context, 0, intent, PendingIntent.FLAG_IMMUTABLE);
        context.getSystemService(AlarmManager.class)
            .setWindow(AlarmManager.RTC, refreshTimeMs, ALARM_WINDOW_MS, operation);
    }

    /** Returns 0 if the app has stored no time. */
    private static long readRefreshTimeMs(Context context) {
        File file = new File(context.getFilesDir(), REFRESH_TIME_FILE_NAME);
        try (Scanner scanner = new Scanner(file)) {
            return scanner.hasNextLong() ? scanner.nextLong() : 0;
        } catch (FileNotFoundException exception) {
            return 0;
        }
    }
}

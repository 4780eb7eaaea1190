// The config plugin adds the package declaration. The library uses the class name as the widget's name.

import android.app.AlarmManager
import android.app.PendingIntent
import android.appwidget.AppWidgetManager
import android.content.ComponentName
import android.content.Context
import android.content.Intent
import com.reactnativeandroidwidget.RNWidgetProvider
import java.util.Calendar

/** Must not start with `<package>.WIDGET`, which [RNWidgetProvider] treats as a click. */
private const val ACTION_MIDNIGHT = "tinhlich.action.MIDNIGHT"

/** The shortest window that Android grants without the exact-alarm permission. */
private const val ALARM_WINDOW_MILLIS = 600_000L

/** Each of these changes the local date, moves midnight or clears the alarm. */
private val UPDATE_ACTIONS = setOf(
  ACTION_MIDNIGHT,
  Intent.ACTION_TIME_CHANGED,
  Intent.ACTION_TIMEZONE_CHANGED,
  Intent.ACTION_BOOT_COMPLETED,
  Intent.ACTION_MY_PACKAGE_REPLACED
)

/** Adds an update at local midnight to the library's provider, whose only timer has a period of 30 minutes. */
class LunarDateWidget : RNWidgetProvider() {
  override fun onUpdate(context: Context, appWidgetManager: AppWidgetManager, appWidgetIds: IntArray) {
    super.onUpdate(context, appWidgetManager, appWidgetIds)
    scheduleMidnightAlarm(context)
  }

  override fun onReceive(context: Context, intent: Intent) {
    super.onReceive(context, intent)
    if (intent.action !in UPDATE_ACTIONS) return

    val appWidgetManager = AppWidgetManager.getInstance(context) ?: return
    val appWidgetIds = appWidgetManager.getAppWidgetIds(ComponentName(context, LunarDateWidget::class.java))
    if (appWidgetIds.isNotEmpty()) onUpdate(context, appWidgetManager, appWidgetIds)
  }

  /** Replaces the previous alarm. `RTC` does not wake the phone: a missed alarm fires when the phone next wakes. */
  private fun scheduleMidnightAlarm(context: Context) {
    val intent = Intent(context, LunarDateWidget::class.java).setAction(ACTION_MIDNIGHT)
    val pendingIntent = PendingIntent.getBroadcast(context, 0, intent, PendingIntent.FLAG_IMMUTABLE)
    val alarmManager = context.getSystemService(Context.ALARM_SERVICE) as AlarmManager
    alarmManager.setWindow(AlarmManager.RTC, getNextMidnightMillis(), ALARM_WINDOW_MILLIS, pendingIntent)
  }

  private fun getNextMidnightMillis(): Long {
    val calendar = Calendar.getInstance()
    calendar.add(Calendar.DAY_OF_MONTH, 1)
    calendar.set(Calendar.HOUR_OF_DAY, 0)
    calendar.set(Calendar.MINUTE, 0)
    calendar.set(Calendar.SECOND, 0)
    calendar.set(Calendar.MILLISECOND, 0)
    return calendar.timeInMillis
  }
}

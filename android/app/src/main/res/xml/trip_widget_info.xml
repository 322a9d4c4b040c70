<!-- The six-hourly update restores the midnight alarm on phones whose battery manager cancels it. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
  android:description="@string/widget_description"
  android:initialLayout="@layout/trip_widget"
  android:minHeight="110dp"
  android:minResizeHeight="110dp"
  android:minResizeWidth="140dp"
  android:minWidth="250dp"
  android:previewImage="@drawable/widget_preview"
  android:resizeMode="horizontal|vertical"
  android:targetCellHeight="2"
  android:targetCellWidth="4"
  android:updatePeriodMillis="21600000"
  android:widgetCategory="home_screen" />

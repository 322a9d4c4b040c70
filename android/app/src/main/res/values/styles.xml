<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/app_primary</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:windowBackground">@color/app_background</item>
    <!-- Some phones invert light views in dark mode, and a card shown to another person must stay dark on white. -->
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/app_background</item>
  </style>
</resources>

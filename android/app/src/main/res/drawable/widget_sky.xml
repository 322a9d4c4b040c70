<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <corners android:topLeftRadius="@dimen/widget_corner_radius" android:topRightRadius="@dimen/widget_corner_radius" />
  <gradient android:angle="270" android:endColor="@color/sky_bottom" android:startColor="@color/sky_top" />
</shape>

<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_background"
  android:layoutDirection="ltr"
  android:orientation="vertical">

  <FrameLayout
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:background="@drawable/widget_sky">

    <LinearLayout
      android:layout_width="match_parent"
      android:layout_height="match_parent"
      android:gravity="end"
      android:orientation="horizontal"
      android:weightSum="1">

      <ImageView
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="0.5"
        android:importantForAccessibility="no"
        android:scaleType="fitEnd"
        android:src="@drawable/widget_landscape" />
    </LinearLayout>

    <LinearLayout
      android:layout_width="match_parent"
      android:layout_height="wrap_content"
      android:layout_gravity="center_vertical"
      android:orientation="vertical"
      android:paddingLeft="14dp"
      android:paddingRight="14dp">

      <!-- The weight shrinks the headline in a short widget, so that the caption still fits. -->
      <ImageView
        android:id="@+id/headline"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_weight="1"
        android:contentDescription="@string/widget_your_trip"
        android:scaleType="fitStart" />

      <TextView
        android:id="@+id/caption"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:ellipsize="end"
        android:includeFontPadding="false"
        android:maxLines="1"
        android:textColor="@color/sky_caption"
        android:textSize="13sp" />
    </LinearLayout>
  </FrameLayout>

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:orientation="horizontal"
    android:paddingLeft="14dp"
    android:paddingRight="10dp">

    <FrameLayout
      android:id="@+id/ring"
      android:layout_width="48dp"
      android:layout_height="48dp"
      android:layout_marginRight="10dp"
      android:visibility="gone">

      <ProgressBar
        android:id="@+id/ring_progress"
        style="@android:style/Widget.ProgressBar.Horizontal"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="no"
        android:progressDrawable="@drawable/widget_ring" />

      <!-- In dp, because the ring around the label does not grow with the font scale. -->
      <TextView
        android:id="@+id/ring_label"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:fontFamily="sans-serif-medium"
        android:gravity="center"
        android:textColor="@color/app_text"
        android:textSize="12dp" />
    </FrameLayout>

    <LinearLayout
      android:layout_width="0dp"
      android:layout_height="wrap_content"
      android:layout_weight="1"
      android:orientation="vertical">

      <TextView
        android:id="@+id/task_overline"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:ellipsize="end"
        android:fontFamily="sans-serif-medium"
        android:letterSpacing="0.05"
        android:maxLines="1"
        android:text="@string/widget_next_task"
        android:textColor="@color/app_text_secondary"
        android:textSize="11sp"
        android:visibility="gone" />

      <TextView
        android:id="@+id/task_title"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:ellipsize="end"
        android:fontFamily="sans-serif-medium"
        android:textColor="@color/app_text" />
    </LinearLayout>
  </LinearLayout>
</LinearLayout>

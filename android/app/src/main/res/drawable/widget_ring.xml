<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:id="@android:id/background">
    <shape android:innerRadius="19dp" android:shape="ring" android:thickness="5dp" android:useLevel="false">
      <solid android:color="@color/app_primary_container" />
    </shape>
  </item>
  <item android:id="@android:id/progress">
    <!-- A ring starts at three o'clock; the rotation moves its start to twelve. -->
    <rotate android:fromDegrees="270" android:toDegrees="270">
      <shape android:innerRadius="19dp" android:shape="ring" android:thickness="5dp" android:useLevel="true">
        <solid android:color="@color/app_primary" />
      </shape>
    </rotate>
  </item>
</layer-list>

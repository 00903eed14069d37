<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="0dp"
  android:layout_height="match_parent"
  android:layout_weight="1"
  android:orientation="vertical"
  android:paddingHorizontal="2dp"
  android:screenReaderFocusable="true">

  <TextView android:id="@+id/label" style="@style/FittedText.Caption" android:textAllCaps="true" />

  <TextView
    android:id="@+id/value"
    style="@style/FittedText"
    android:layout_weight="22"
    android:autoSizeMaxTextSize="22sp" />

  <TextView android:id="@+id/unit" style="@style/FittedText.Caption" />
</LinearLayout>

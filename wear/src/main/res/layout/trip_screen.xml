<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent">

  <TextClock
    android:id="@+id/clock"
    android:layout_width="wrap_content"
    android:layout_height="wrap_content"
    android:layout_gravity="center"
    android:fontFamily="sans-serif-light"
    android:textColor="@color/secondaryText"
    android:textSize="32sp" />

  <TextView
    android:id="@+id/link_message"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_gravity="center"
    android:drawablePadding="8dp"
    android:drawableTint="@color/primary"
    android:drawableTop="@drawable/icon_phone"
    android:fontFamily="sans-serif-medium"
    android:gravity="center"
    android:paddingHorizontal="24dp"
    android:textColor="@color/text"
    android:textSize="16sp" />

  <!-- The weights are the rows' heights in dp on the smallest round screen, which is 192 dp across. -->
  <LinearLayout
    android:id="@+id/trip_page"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:orientation="vertical"
    android:paddingHorizontal="8dp"
    android:paddingTop="12dp"
    android:paddingBottom="4dp">

    <TextView
      android:id="@+id/speed"
      style="@style/FittedText"
      android:layout_weight="42"
      android:autoSizeMaxTextSize="44sp" />

    <TextView
      android:id="@+id/status"
      style="@style/FittedText"
      android:layout_weight="20"
      android:autoSizeMaxTextSize="13sp"
      android:paddingHorizontal="6dp" />

    <LinearLayout
      android:layout_width="match_parent"
      android:layout_height="0dp"
      android:layout_weight="48"
      android:baselineAligned="false">

      <include android:id="@+id/distance" layout="@layout/metric" />

      <include android:id="@+id/course" layout="@layout/metric" />

      <include android:id="@+id/altitude" layout="@layout/metric" />
    </LinearLayout>

    <!-- The middle button is lower than the others, so that the three follow the screen's edge. -->
    <LinearLayout
      android:layout_width="match_parent"
      android:layout_height="0dp"
      android:layout_weight="66"
      android:gravity="center_horizontal">

      <ImageButton android:id="@+id/reset_button" style="@style/RoundButton" android:tint="@color/text" />

      <ImageButton
        android:id="@+id/primary_button"
        style="@style/RoundButton"
        android:layout_gravity="bottom"
        android:backgroundTint="@color/primary"
        android:tint="@color/onPrimary" />

      <ImageButton android:id="@+id/stop_button" style="@style/RoundButton" android:tint="@color/error" />
    </LinearLayout>
  </LinearLayout>
</FrameLayout>

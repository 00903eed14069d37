<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M5.4 14.4 A7 7 0 1 0 6.6 7.5 L5 9.5 M4.5 5 V9.5 H9"
    android:strokeColor="@color/text"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>

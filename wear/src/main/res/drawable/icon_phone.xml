<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="36dp"
  android:height="36dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M8 3 H16 A1.5 1.5 0 0 1 17.5 4.5 V19.5 A1.5 1.5 0 0 1 16 21 H8 A1.5 1.5 0 0 1 6.5 19.5 V4.5 A1.5 1.5 0 0 1 8 3 Z M11 17.5 H13"
    android:strokeColor="@color/text"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="@color/text"
    android:pathData="M7.5 6 H9.5 V18 H7.5 Z M14.5 6 H16.5 V18 H14.5 Z"
    android:strokeColor="@color/text"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>

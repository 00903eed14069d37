<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/launcherBackground" />
  <foreground android:drawable="@drawable/launcher_foreground" />
</adaptive-icon>

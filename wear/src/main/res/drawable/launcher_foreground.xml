<!-- The mark of src/constants/logo.ts, scaled to the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="100"
  android:viewportHeight="100">
  <group
    android:pivotX="49"
    android:pivotY="49"
    android:scaleX="0.6"
    android:scaleY="0.6"
    android:translateX="1"
    android:translateY="1">
    <path
      android:pathData="M18 72 L37 40 L52 62 L71 33"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="8" />
    <path android:fillColor="@color/primary" android:pathData="M63 30 a10 10 0 1 0 20 0 a10 10 0 1 0 -20 0" />
  </group>
</vector>

<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <uses-feature android:name="android.hardware.type.watch" />
  <!-- AmbientLifecycleObserver needs this on Wear OS 4 and earlier. -->
  <uses-permission android:name="android.permission.WAKE_LOCK" />

  <application
    android:allowBackup="false"
    android:icon="@mipmap/launcher"
    android:label="Taival"
    android:theme="@style/AppTheme">
    <!-- AmbientLifecycleObserver loads its classes from this system library. -->
    <uses-library android:name="com.google.android.wearable" android:required="true" />
    <meta-data android:name="com.google.android.wearable.standalone" android:value="false" />

    <activity android:name=".TripActivity" android:exported="true" android:taskAffinity="">
      <intent-filter>
        <action android:name="android.intent.action.MAIN" />
        <category android:name="android.intent.category.LAUNCHER" />
      </intent-filter>
    </activity>
  </application>
</manifest>

<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@array/android_wear_capabilities">
  <string-array name="android_wear_capabilities" translatable="false">
    <item>taival_watch</item>
  </string-array>
</resources>

<resources>
  <style name="AppTheme" parent="@android:style/Theme.DeviceDefault">
    <item name="android:colorAccent">@color/primary</item>
    <!-- Google Play requires a black background on Wear OS. -->
    <item name="android:windowBackground">@android:color/black</item>
  </style>

  <style name="FittedText">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">0dp</item>
    <item name="android:autoSizeMinTextSize">8dp</item>
    <item name="android:autoSizeTextType">uniform</item>
    <item name="android:fontFamily">sans-serif-medium</item>
    <item name="android:fontFeatureSettings">tnum</item>
    <item name="android:gravity">center</item>
    <item name="android:includeFontPadding">false</item>
    <item name="android:maxLines">1</item>
    <item name="android:textColor">@color/text</item>
  </style>

  <style name="FittedText.Caption">
    <item name="android:layout_weight">13</item>
    <item name="android:autoSizeMaxTextSize">10sp</item>
    <item name="android:textColor">@color/secondaryText</item>
  </style>

  <style name="SpeedUnit">
    <item name="android:textColor">@color/secondaryText</item>
    <item name="android:textSize">13sp</item>
  </style>

  <style name="RoundButton">
    <item name="android:layout_width">48dp</item>
    <item name="android:layout_height">48dp</item>
    <item name="android:background">@drawable/round_button</item>
    <item name="android:scaleType">center</item>
  </style>
</resources>

<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
    <item name="colorPrimary">@color/icon_background</item>
    <item name="colorAccent">@color/accent</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:windowBackground">@android:color/white</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="android:windowLightStatusBar">true</item>
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <!-- React Native measures text without these. With them, a last letter that overhangs wraps out of sight, and a Japanese field's line outgrows its box. -->
    <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
    <item name="android:useLocalePreferredLineHeightForMinimum" tools:targetApi="35">false</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@android:color/white</item>
  </style>
</resources>

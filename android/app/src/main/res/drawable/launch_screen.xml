<?xml version="1.0" encoding="utf-8"?>
<!-- Up to Android 11. Later versions show the launcher icon by themselves. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@android:color/white" />
  <item>
    <bitmap android:gravity="center" android:src="@drawable/launch_logo" />
  </item>
</layer-list>

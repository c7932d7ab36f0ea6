<!-- Merged into a release built with EXPO_PUBLIC_PHOTO_DISCOVERY=off. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

  <!-- Up to Android 9, reading a saved card back needs this one. -->
  <uses-permission android:name="android.permission.READ_EXTERNAL_STORAGE" android:maxSdkVersion="28" tools:replace="android:maxSdkVersion" />
  <uses-permission android:name="android.permission.READ_MEDIA_IMAGES" tools:node="remove" />
  <uses-permission android:name="android.permission.READ_MEDIA_VISUAL_USER_SELECTED" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_MEDIA_LOCATION" tools:node="remove" />
</manifest>

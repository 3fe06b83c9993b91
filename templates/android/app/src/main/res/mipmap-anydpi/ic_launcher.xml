<?xml version="1.0" encoding="utf-8"?>
<!-- The icon on Android 7, which has no adaptive icons. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/brand" />
    <item android:drawable="@drawable/launcher_image" />
</layer-list>

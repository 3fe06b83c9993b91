<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="72dp"
    android:height="72dp"
    android:viewportWidth="{{defaultIcon.size}}"
    android:viewportHeight="{{defaultIcon.size}}">
    <path
        android:pathData="{{defaultIcon.pathData}}"
        android:strokeColor="@color/on_brand"
        android:strokeLineJoin="round"
        android:strokeWidth="{{defaultIcon.strokeWidth}}" />
</vector>

<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/app_background" />
    <item
        android:width="128dp"
        android:height="128dp"
        android:drawable="@mipmap/ic_launcher"
        android:gravity="center" />
</layer-list>

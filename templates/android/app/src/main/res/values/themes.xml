<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="BaseTheme" parent="@android:style/Theme.Material.Light.NoActionBar">
        <item name="android:colorAccent">@color/brand</item>
        <item name="android:colorPrimary">@color/brand</item>
        <item name="android:statusBarColor">@color/brand</item>
        <item name="android:windowBackground">@color/brand</item>
        <item name="android:windowLightStatusBar">@bool/is_brand_light</item>
    </style>

    <style name="AppTheme" parent="@style/BaseTheme" />
</resources>

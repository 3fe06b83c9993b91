<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="@style/BaseTheme">
        <item name="android:navigationBarColor">@color/brand</item>
        <item name="android:windowLightNavigationBar">@bool/is_brand_light</item>
    </style>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">{{brandColor}}</color>
    <color name="on_brand">{{onBrandColor}}</color>
    <color name="page_background">#ffffff</color>
    <bool name="is_brand_light">{{isBrandLight}}</bool>
</resources>

<resources>
    <color name="app_background">#101010</color>
</resources>

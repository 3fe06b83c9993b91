<resources>
    <color name="app_background">#f9fafb</color>
    <!-- Tints the caret and system dialogs, so it must be visible in both themes. -->
    <color name="app_accent">#0b8479</color>
    <color name="icon_background">#1fbfae</color>
</resources>

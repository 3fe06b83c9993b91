<resources>
    <string name="app_name">Mynah</string>
</resources>

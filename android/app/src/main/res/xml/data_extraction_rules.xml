<data-extraction-rules>
    <!-- From Android 12, a transfer to a new phone ignores allowBackup. -->
    <device-transfer>
        <!-- react-native-keychain cannot decrypt this file without the old phone's key. -->
        <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
    </device-transfer>
</data-extraction-rules>

<!-- data_extraction_rules.xml, for Android 11 and earlier. -->
<full-backup-content>
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
</full-backup-content>

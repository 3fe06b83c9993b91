<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" formatted="false">{{appName}}</string>
    <string name="start_url" formatted="false" translatable="false">{{startUrl}}</string>
    <string name="offline_title">{{offlineTitle}}</string>
    <string name="offline_message">{{offlineMessage}}</string>
    <string name="retry">{{retryLabel}}</string>
    <string name="no_app_for_link">{{noAppForLink}}</string>
</resources>

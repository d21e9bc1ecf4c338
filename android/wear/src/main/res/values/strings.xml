<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="sound_notification_title">Notification sound</string>
</resources>

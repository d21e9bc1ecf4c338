<resources>
    <string name="widget_name">Mute</string>
    <string name="widget_description">Mute or unmute your custom vibrations with one tap.</string>
    <string name="widget_preview_title">Thrum is on</string>
    <string name="widget_preview_subtitle">Tap to mute</string>
    <string name="widget_locked_subtitle">Unlock with Premium</string>
</resources>

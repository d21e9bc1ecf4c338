<resources>
    <string name="widget_name">Stummschalten</string>
    <string name="widget_description">Schalte deine Vibrationen mit einem Tippen stumm oder wieder ein.</string>
    <string name="widget_preview_title">Thrum ist an</string>
    <string name="widget_preview_subtitle">Tippen zum Stummschalten</string>
    <string name="widget_locked_subtitle">Mit Premium freischalten</string>
</resources>

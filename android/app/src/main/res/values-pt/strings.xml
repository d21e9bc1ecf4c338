<resources>
    <string name="widget_name">Silenciar</string>
    <string name="widget_description">Silencie ou reative suas vibrações personalizadas com um toque.</string>
    <string name="widget_preview_title">Thrum ativo</string>
    <string name="widget_preview_subtitle">Toque para silenciar</string>
    <string name="widget_locked_subtitle">Desbloqueie com o Premium</string>
</resources>

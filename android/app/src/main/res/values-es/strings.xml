<resources>
    <string name="widget_name">Silenciar</string>
    <string name="widget_description">Silencia o reactiva tus vibraciones personalizadas con un toque.</string>
    <string name="widget_preview_title">Thrum activo</string>
    <string name="widget_preview_subtitle">Toca para silenciar</string>
    <string name="widget_locked_subtitle">Desbloquear con Premium</string>
</resources>

<resources>
    <string name="widget_name">Sourdine</string>
    <string name="widget_description">Coupez ou réactivez vos vibrations personnalisées d’un seul geste.</string>
    <string name="widget_preview_title">Thrum activé</string>
    <string name="widget_preview_subtitle">Appuyez pour couper</string>
    <string name="widget_locked_subtitle">Débloquer avec Premium</string>
</resources>

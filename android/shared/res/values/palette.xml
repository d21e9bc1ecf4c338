<resources>
    <!-- The splash screen, the icon and the widget use the dark palette in both themes. -->
    <color name="dark_background">#0f172a</color>
    <color name="dark_card">#1e293b</color>
    <color name="dark_border">#334155</color>
    <color name="dark_text">#f8fafc</color>
    <color name="dark_secondary_text">#94a3b8</color>
    <color name="dark_primary">#2563eb</color>
    <color name="dark_accent">#60a5fa</color>
    <color name="dark_warning">#fbbf24</color>
    <color name="dark_warning_fill">#451a03</color>
</resources>

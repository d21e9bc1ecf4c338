<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="dark_background">#0f172a</color>
    <color name="dark_primary">#2563eb</color>
    <color name="dark_accent">#60a5fa</color>
</resources>

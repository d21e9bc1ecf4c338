<resources>
    <string name="app_name" translatable="false">Thrum</string>
</resources>

<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Also the colour of the splash screen. -->
        <item name="android:windowBackground">@color/dark_background</item>
    </style>
</resources>

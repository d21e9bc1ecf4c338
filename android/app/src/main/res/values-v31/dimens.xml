<resources>
    <!-- The launcher clips widgets to this radius, which would cut the border of a smaller one. -->
    <dimen name="widget_corner_radius">@android:dimen/system_app_widget_background_radius</dimen>
</resources>

<resources>
    <dimen name="widget_corner_radius">12dp</dimen>
</resources>

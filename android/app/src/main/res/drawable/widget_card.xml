<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/dark_card" />
    <stroke
        android:width="1dp"
        android:color="@color/dark_border" />
    <corners android:radius="@dimen/widget_corner_radius" />
</shape>

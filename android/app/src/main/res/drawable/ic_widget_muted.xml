<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="36dp"
    android:height="36dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <path
        android:fillColor="@color/dark_warning_fill"
        android:pathData="M0,18 a18,18 0 1 0 36,0 a18,18 0 1 0 -36,0 z" />
    <path
        android:pathData="M15.4,10.7 a5.2,5.2 0 0 1 7.8,4.5 v3.3 M12.8,15.8 v4.4 l-1.8,2.8 h11.5 M16.4,26.2 h3.2 M9.8,10.3 l16,16"
        android:strokeColor="@color/dark_warning"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.8" />
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/dark_background"
        android:pathData="M0,0 h108 v108 h-108 z" />
    <path
        android:fillAlpha="0.22"
        android:fillColor="@color/dark_primary"
        android:pathData="M24,54 a30,30 0 1 0 60,0 a30,30 0 1 0 -60,0 z" />
</vector>

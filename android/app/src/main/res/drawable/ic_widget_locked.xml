<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="36dp"
    android:height="36dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <path
        android:fillColor="@color/dark_border"
        android:pathData="M0,18 a18,18 0 1 0 36,0 a18,18 0 1 0 -36,0 z" />
    <path
        android:pathData="M13.5,16 h9 a2,2 0 0 1 2,2 v6 a2,2 0 0 1 -2,2 h-9 a2,2 0 0 1 -2,-2 v-6 a2,2 0 0 1 2,-2 z"
        android:strokeColor="@color/dark_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.8" />
    <path
        android:pathData="M14.2,16 v-2.4 a3.8,3.8 0 0 1 7.6,0 v2.4 M18,20.2 v1.6"
        android:strokeColor="@color/dark_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.8" />
</vector>

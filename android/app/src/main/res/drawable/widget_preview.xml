<!-- The widget picker shows this below Android 12, which has no previewLayout. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="150dp"
    android:height="60dp"
    android:viewportWidth="150"
    android:viewportHeight="60">
    <path
        android:fillColor="@color/dark_card"
        android:pathData="M12,0 h126 a12,12 0 0 1 12,12 v36 a12,12 0 0 1 -12,12 h-126 a12,12 0 0 1 -12,-12 v-36 a12,12 0 0 1 12,-12 z" />
    <path
        android:fillColor="@color/dark_primary"
        android:pathData="M10,30 a18,18 0 1 0 36,0 a18,18 0 1 0 -36,0 z" />
    <path
        android:fillColor="@color/dark_text"
        android:pathData="M18.56,26.1 a1.26,1.26 0 0 1 1.26,1.26 v5.28 a1.26,1.26 0 0 1 -1.26,1.26 a1.26,1.26 0 0 1 -1.26,-1.26 v-5.28 a1.26,1.26 0 0 1 1.26,-1.26 z" />
    <path
        android:fillColor="@color/dark_text"
        android:pathData="M23.18,23.5 h0.84 a1.89,1.89 0 0 1 1.89,1.89 v9.22 a1.89,1.89 0 0 1 -1.89,1.89 h-0.84 a1.89,1.89 0 0 1 -1.89,-1.89 v-9.22 a1.89,1.89 0 0 1 1.89,-1.89 z" />
    <path
        android:fillColor="@color/dark_text"
        android:pathData="M30.95,26.1 a1.26,1.26 0 0 1 1.26,1.26 v5.28 a1.26,1.26 0 0 1 -1.26,1.26 a1.26,1.26 0 0 1 -1.26,-1.26 v-5.28 a1.26,1.26 0 0 1 1.26,-1.26 z" />
    <path
        android:fillColor="@color/dark_text"
        android:pathData="M35.57,23.5 h0.84 a1.89,1.89 0 0 1 1.89,1.89 v9.22 a1.89,1.89 0 0 1 -1.89,1.89 h-0.84 a1.89,1.89 0 0 1 -1.89,-1.89 v-9.22 a1.89,1.89 0 0 1 1.89,-1.89 z" />
    <path
        android:pathData="M60,23 h48"
        android:strokeColor="@color/dark_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="7" />
    <path
        android:pathData="M59,37 h68"
        android:strokeColor="@color/dark_secondary_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
</vector>

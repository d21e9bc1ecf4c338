<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="36dp"
    android:height="36dp"
    android:viewportWidth="36"
    android:viewportHeight="36">
    <path
        android:fillColor="@color/dark_primary"
        android:pathData="M0,18 a18,18 0 1 0 36,0 a18,18 0 1 0 -36,0 z" />
    <path
        android:fillColor="@color/dark_text"
        android:pathData="M8.56,14.1 a1.26,1.26 0 0 1 1.26,1.26 v5.28 a1.26,1.26 0 0 1 -1.26,1.26 a1.26,1.26 0 0 1 -1.26,-1.26 v-5.28 a1.26,1.26 0 0 1 1.26,-1.26 z" />
    <path
        android:fillColor="@color/dark_text"
        android:pathData="M13.18,11.5 h0.84 a1.89,1.89 0 0 1 1.89,1.89 v9.22 a1.89,1.89 0 0 1 -1.89,1.89 h-0.84 a1.89,1.89 0 0 1 -1.89,-1.89 v-9.22 a1.89,1.89 0 0 1 1.89,-1.89 z" />
    <path
        android:fillColor="@color/dark_text"
        android:pathData="M20.95,14.1 a1.26,1.26 0 0 1 1.26,1.26 v5.28 a1.26,1.26 0 0 1 -1.26,1.26 a1.26,1.26 0 0 1 -1.26,-1.26 v-5.28 a1.26,1.26 0 0 1 1.26,-1.26 z" />
    <path
        android:fillColor="@color/dark_text"
        android:pathData="M25.57,11.5 h0.84 a1.89,1.89 0 0 1 1.89,1.89 v9.22 a1.89,1.89 0 0 1 -1.89,1.89 h-0.84 a1.89,1.89 0 0 1 -1.89,-1.89 v-9.22 a1.89,1.89 0 0 1 1.89,-1.89 z" />
</vector>

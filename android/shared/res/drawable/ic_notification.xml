<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#ffffff"
        android:pathData="M2.32,7.8 a1.32,1.32 0 0 1 1.32,1.32 v5.76 a1.32,1.32 0 0 1 -1.32,1.32 a1.32,1.32 0 0 1 -1.32,-1.32 v-5.76 a1.32,1.32 0 0 1 1.32,-1.32 z" />
    <path
        android:fillColor="#ffffff"
        android:pathData="M7.16,5 h0.88 a1.98,1.98 0 0 1 1.98,1.98 v10.04 a1.98,1.98 0 0 1 -1.98,1.98 h-0.88 a1.98,1.98 0 0 1 -1.98,-1.98 v-10.04 a1.98,1.98 0 0 1 1.98,-1.98 z" />
    <path
        android:fillColor="#ffffff"
        android:pathData="M15.3,7.8 a1.32,1.32 0 0 1 1.32,1.32 v5.76 a1.32,1.32 0 0 1 -1.32,1.32 a1.32,1.32 0 0 1 -1.32,-1.32 v-5.76 a1.32,1.32 0 0 1 1.32,-1.32 z" />
    <path
        android:fillColor="#ffffff"
        android:pathData="M20.14,5 h0.88 a1.98,1.98 0 0 1 1.98,1.98 v10.04 a1.98,1.98 0 0 1 -1.98,1.98 h-0.88 a1.98,1.98 0 0 1 -1.98,-1.98 v-10.04 a1.98,1.98 0 0 1 1.98,-1.98 z" />
</vector>

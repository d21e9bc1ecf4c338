<!-- The waveform of the heartbeat preset. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/dark_accent"
        android:pathData="M35.02,46.2 a2.52,2.52 0 0 1 2.52,2.52 v10.56 a2.52,2.52 0 0 1 -2.52,2.52 a2.52,2.52 0 0 1 -2.52,-2.52 v-10.56 a2.52,2.52 0 0 1 2.52,-2.52 z" />
    <path
        android:fillColor="@color/dark_accent"
        android:pathData="M44.26,41 h1.68 a3.78,3.78 0 0 1 3.78,3.78 v18.44 a3.78,3.78 0 0 1 -3.78,3.78 h-1.68 a3.78,3.78 0 0 1 -3.78,-3.78 v-18.44 a3.78,3.78 0 0 1 3.78,-3.78 z" />
    <path
        android:fillColor="@color/dark_accent"
        android:pathData="M59.8,46.2 a2.52,2.52 0 0 1 2.52,2.52 v10.56 a2.52,2.52 0 0 1 -2.52,2.52 a2.52,2.52 0 0 1 -2.52,-2.52 v-10.56 a2.52,2.52 0 0 1 2.52,-2.52 z" />
    <path
        android:fillColor="@color/dark_accent"
        android:pathData="M69.04,41 h1.68 a3.78,3.78 0 0 1 3.78,3.78 v18.44 a3.78,3.78 0 0 1 -3.78,3.78 h-1.68 a3.78,3.78 0 0 1 -3.78,-3.78 v-18.44 a3.78,3.78 0 0 1 3.78,-3.78 z" />
</vector>

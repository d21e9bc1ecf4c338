<!-- Resource shrinking cannot trace a lookup by name: Play services reads the array, JavaScript names the drawable,
     and both apps derive a sound's name from its id. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@array/android_wear_capabilities,@drawable/ic_notification,@raw/sound_*" />

<?xml version="1.0" encoding="utf-8"?>
<!-- Both apps look the sounds up by name, which resource shrinking cannot trace. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/sound_*" />

<?xml version="1.0" encoding="utf-8"?>
<!-- JavaScript asks for these by name, so the resource shrinker sees no use of them.
     React Native writes a keep.xml of its own, hence this file's longer name. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_stat_rung,@raw/beep_*" />

<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/on_emerald_overlay">
    <item android:id="@android:id/mask">
        <shape android:shape="oval">
            <solid android:color="@color/on_emerald" />
        </shape>
    </item>
</ripple>

<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/on_emerald_overlay">
    <item>
        <shape>
            <corners android:radius="@dimen/widget_corner_radius" />
            <solid android:color="@color/emerald" />
        </shape>
    </item>
</ripple>

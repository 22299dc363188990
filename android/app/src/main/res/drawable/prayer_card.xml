<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/prayer_icon_fill">
    <item>
        <shape>
            <corners android:radius="@dimen/widget_corner_radius" />
            <solid android:color="@color/prayer_card" />
        </shape>
    </item>
</ripple>

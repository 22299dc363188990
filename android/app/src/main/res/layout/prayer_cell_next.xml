<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="0dp"
    android:layout_height="match_parent"
    android:layout_weight="1"
    android:background="@drawable/prayer_next_fill"
    android:orientation="vertical">

    <TextView
        android:id="@+id/prayer_name"
        style="@style/WidgetText.Label"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_marginBottom="1dp"
        android:layout_weight="9"
        android:gravity="bottom|center_horizontal"
        android:textColor="@color/gold" />

    <TextView
        android:id="@+id/prayer_time"
        style="@style/WidgetText.Number"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="11"
        android:gravity="top|center_horizontal"
        android:textColor="@color/on_emerald" />
</LinearLayout>

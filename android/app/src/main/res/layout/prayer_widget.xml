<?xml version="1.0" encoding="utf-8"?>
<!-- Heights are weights, because one launcher row is anywhere from 50 to 120 dp high. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/prayer_card"
    android:layoutDirection="ltr"
    android:orientation="vertical"
    android:paddingLeft="8dp"
    android:paddingTop="3dp"
    android:paddingRight="8dp"
    android:weightSum="100">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="35"
        android:baselineAligned="false"
        android:orientation="horizontal"
        android:paddingLeft="10dp"
        android:paddingRight="10dp">

        <TextView
            android:id="@+id/prayer_location"
            style="@style/WidgetText.Title"
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="1"
            android:autoSizeMinTextSize="11dp"
            android:gravity="left|center_vertical" />

        <TextView
            android:id="@+id/prayer_date"
            style="@style/WidgetText.Label"
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="1"
            android:gravity="right|center_vertical" />
    </LinearLayout>

    <LinearLayout
        android:id="@+id/prayer_cells"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="57"
        android:baselineAligned="false"
        android:orientation="horizontal" />
</LinearLayout>

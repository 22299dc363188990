<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/counter_card"
    android:layoutDirection="ltr">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:gravity="center"
        android:orientation="vertical"
        android:paddingLeft="12dp"
        android:paddingTop="12dp"
        android:paddingRight="12dp"
        android:weightSum="10">

        <TextView
            android:id="@+id/counter_heading"
            style="@style/WidgetText.Label"
            android:layout_width="match_parent"
            android:layout_height="18dp"
            android:gravity="center"
            android:letterSpacing="0.08"
            android:textAllCaps="true"
            android:textColor="@color/gold" />

        <TextView
            android:id="@+id/counter_count"
            style="@style/WidgetText.Number"
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="8"
            android:autoSizeMaxTextSize="64sp"
            android:gravity="center"
            android:textColor="@color/on_emerald"
            android:textSize="26dp" />

        <ProgressBar
            android:id="@+id/counter_progress"
            style="@android:style/Widget.ProgressBar.Horizontal"
            android:layout_width="match_parent"
            android:layout_height="6dp"
            android:layout_marginLeft="16dp"
            android:layout_marginRight="16dp"
            android:importantForAccessibility="no"
            android:progressDrawable="@drawable/counter_progress" />

        <TextView
            android:id="@+id/counter_target"
            style="@style/WidgetText.Label"
            android:layout_width="match_parent"
            android:layout_height="34dp"
            android:gravity="top|center_horizontal"
            android:paddingTop="9dp"
            android:paddingBottom="6dp"
            android:textColor="@color/on_emerald_secondary" />
    </LinearLayout>

    <!-- The icon sits in the corner of its 48 dp target, clear of the progress bar. -->
    <ImageButton
        android:id="@+id/counter_settings"
        android:layout_width="48dp"
        android:layout_height="48dp"
        android:layout_gravity="bottom|right"
        android:background="@drawable/counter_button"
        android:contentDescription="@string/counter_widget_settings"
        android:paddingLeft="18dp"
        android:paddingTop="18dp"
        android:paddingRight="12dp"
        android:paddingBottom="12dp"
        android:scaleType="fitCenter"
        android:src="@drawable/ic_settings" />
</FrameLayout>

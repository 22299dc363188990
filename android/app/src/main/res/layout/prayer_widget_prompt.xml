<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/prayer_card"
    android:baselineAligned="false"
    android:gravity="center_vertical"
    android:layoutDirection="ltr"
    android:orientation="horizontal"
    android:paddingLeft="18dp"
    android:paddingRight="14dp">

    <ImageView
        android:id="@+id/prompt_icon"
        android:layout_width="44dp"
        android:layout_height="44dp"
        android:background="@drawable/prayer_icon_fill"
        android:importantForAccessibility="no"
        android:padding="11dp"
        android:src="@drawable/ic_clock" />

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_marginLeft="12dp"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            android:id="@+id/prompt_title"
            style="@style/WidgetText.Title"
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_marginBottom="3dp"
            android:layout_weight="11"
            android:gravity="left|bottom"
            android:maxLines="2"
            android:text="@string/prayer_widget_open_app" />

        <TextView
            android:id="@+id/prompt_subtitle"
            style="@style/WidgetText.Label"
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="9"
            android:gravity="left|top"
            android:text="@string/prayer_widget_name" />
    </LinearLayout>
</LinearLayout>

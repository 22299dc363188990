<?xml version="1.0" encoding="utf-8"?>
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/counter_widget_description"
    android:initialLayout="@layout/counter_widget_prompt"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:previewImage="@drawable/counter_widget_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="0"
    android:widgetCategory="home_screen" />

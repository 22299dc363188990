<?xml version="1.0" encoding="utf-8"?>
<!-- An alarm advances the widget. The hourly update recovers from a lost alarm or a failed read. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/prayer_widget_description"
    android:initialLayout="@layout/prayer_widget_prompt"
    android:maxResizeHeight="160dp"
    android:minWidth="250dp"
    android:minHeight="50dp"
    android:previewImage="@drawable/prayer_widget_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="4"
    android:targetCellHeight="1"
    android:updatePeriodMillis="3600000"
    android:widgetCategory="home_screen" />

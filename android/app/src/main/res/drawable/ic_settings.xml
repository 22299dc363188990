<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M11,7 H20 M4,7 a3,3 0 1 0 6,0 a3,3 0 1 0 -6,0 M4,17 H13 M14,17 a3,3 0 1 0 6,0 a3,3 0 1 0 -6,0"
        android:strokeColor="@color/on_emerald_secondary"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.75" />
</vector>

<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M2.5,12 a9.5,9.5 0 1 0 19,0 a9.5,9.5 0 1 0 -19,0 M12,6.5 V12 L15.5,14"
        android:strokeColor="@color/heading"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.75" />
</vector>

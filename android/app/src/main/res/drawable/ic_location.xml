<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,22 C7,17.5 4,14 4,10 a8,8 0 0 1 16,0 C20,14 17,17.5 12,22 Z M9,10 a3,3 0 1 0 6,0 a3,3 0 1 0 -6,0"
        android:strokeColor="@color/heading"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.75" />
</vector>

<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/emerald" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <!-- The logo has one color, and a themed icon uses only its alpha channel. -->
    <monochrome android:drawable="@mipmap/ic_launcher_foreground" />
</adaptive-icon>

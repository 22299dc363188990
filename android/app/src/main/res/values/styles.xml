<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The time picker, text cursors and selection handles use the accent. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:textViewStyle">@style/AppTextView</item>
        <item name="android:windowBackground">@color/page</item>
    </style>

    <!--
      React Native measures text by glyph advances, but Android 15 breaks lines by glyph bounds.
      Without this override, text that fills its container can lose its last word.
    -->
    <style name="AppTextView" parent="Widget.AppCompat.TextView">
        <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/bootsplash_background</item>
        <item name="bootSplashLogo">@drawable/bootsplash_logo</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
    <dimen name="widget_corner_radius">24dp</dimen>

    <!--
      A launcher cannot load an app's fonts, so the widgets use the system typeface.
      Text shrinks to fit its box, so that neither a small widget nor a large font scale clips it.
      Android 7 has no auto-sizing and uses textSize instead.
    -->
    <style name="WidgetText" parent="" tools:targetApi="26">
        <item name="android:autoSizeMinTextSize">8dp</item>
        <item name="android:autoSizeStepGranularity">0.5dp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
    </style>

    <style name="WidgetText.Title" tools:targetApi="26">
        <item name="android:autoSizeMaxTextSize">16sp</item>
        <item name="android:textColor">@color/heading</item>
        <item name="android:textSize">14dp</item>
    </style>

    <style name="WidgetText.Label" tools:targetApi="26">
        <item name="android:autoSizeMaxTextSize">12sp</item>
        <item name="android:textColor">@color/text_secondary</item>
        <item name="android:textSize">12dp</item>
    </style>

    <style name="WidgetText.Number" tools:targetApi="26">
        <item name="android:autoSizeMaxTextSize">17sp</item>
        <item name="android:fontFamily">sans-serif</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">15dp</item>
        <item name="android:textStyle">bold</item>
    </style>
</resources>

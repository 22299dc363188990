<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Teduh</string>

    <string name="prayer_widget_name">Prayer times</string>
    <string name="prayer_widget_description">Today’s five prayer times, with the next one highlighted</string>
    <string name="prayer_widget_set_location">Set location in app</string>
    <string name="prayer_widget_open_app">Open Teduh to update</string>
    <string name="prayer_widget_tomorrow">Tomorrow, %1$s</string>
    <string name="prayer_widget_next_description">Next prayer: %1$s</string>
    <string name="prayer_fajr">Fajr</string>
    <string name="prayer_dhuhr">Dhuhr</string>
    <string name="prayer_asr">Asr</string>
    <string name="prayer_maghrib">Maghrib</string>
    <string name="prayer_isha">Isha</string>

    <string name="counter_widget_name">Dhikr counter</string>
    <string name="counter_widget_description">Tap to count your dhikr without opening the app</string>
    <string name="counter_widget_open_app">Open Teduh to start counting</string>
    <string name="counter_widget_title">Dhikr</string>
    <string name="counter_widget_rounds">Rounds: %1$,d</string>
    <string name="counter_widget_maximum">Limit reached</string>
    <string name="counter_widget_count" translatable="false">%1$,d</string>
    <string name="counter_widget_count_description">Count %1$,d</string>
    <string name="counter_widget_target" translatable="false">/ %1$,d</string>
    <string name="counter_widget_target_description">Target %1$,d</string>
    <string name="counter_widget_settings">Widget settings</string>
</resources>

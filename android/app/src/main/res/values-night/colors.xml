<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#07110D</color>
    <color name="accent">#92E2C8</color>
    <color name="heading">#92E2C8</color>
    <color name="text">#F0F6F3</color>
    <color name="text_secondary">#AEC9BD</color>
    <color name="prayer_card">#13241F</color>
    <color name="prayer_icon_fill">#26403A</color>
    <color name="prayer_next_fill">#245648</color>
</resources>

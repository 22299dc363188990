<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#FBF9E8</color>
    <color name="accent">#064E3B</color>
    <color name="heading">#003527</color>
    <color name="text">#1B1D0E</color>
    <color name="text_secondary">#4F5A53</color>
    <color name="prayer_card">#FBF9E8</color>
    <color name="prayer_icon_fill">#EEECD5</color>
    <color name="prayer_next_fill">#064E3B</color>
    <color name="emerald">#003527</color>
    <color name="gold">#FED65B</color>
    <color name="on_emerald">#FFFFFF</color>
    <color name="on_emerald_secondary">#CFE9DD</color>
    <color name="on_emerald_overlay">#29FFFFFF</color>
    <color name="bootsplash_background">#003527</color>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="prayer_widget_name">Waktu solat</string>
    <string name="prayer_widget_description">Lima waktu solat hari ini, dengan solat seterusnya diserlahkan</string>
    <string name="prayer_widget_set_location">Tetapkan lokasi dalam aplikasi</string>
    <string name="prayer_widget_open_app">Buka Teduh untuk kemas kini</string>
    <string name="prayer_widget_tomorrow">Esok, %1$s</string>
    <string name="prayer_widget_next_description">Solat seterusnya: %1$s</string>
    <string name="prayer_fajr">Subuh</string>
    <string name="prayer_dhuhr">Zohor</string>
    <string name="prayer_asr">Asar</string>
    <string name="prayer_maghrib">Maghrib</string>
    <string name="prayer_isha">Isyak</string>

    <string name="counter_widget_name">Tasbih</string>
    <string name="counter_widget_description">Ketik untuk mengira zikir tanpa membuka aplikasi</string>
    <string name="counter_widget_open_app">Buka Teduh untuk mula berzikir</string>
    <string name="counter_widget_title">Zikir</string>
    <string name="counter_widget_rounds">Pusingan: %1$,d</string>
    <string name="counter_widget_maximum">Had dicapai</string>
    <string name="counter_widget_count_description">Kiraan %1$,d</string>
    <string name="counter_widget_target_description">Sasaran %1$,d</string>
    <string name="counter_widget_settings">Tetapan widget</string>
</resources>

<resources>
    <string name="app_name">Teduh</string>
</resources>

<resources>
    <string name="app_name">Belegklar</string>
</resources>

<resources>
    <string name="app_name">Lapbeam</string>
</resources>

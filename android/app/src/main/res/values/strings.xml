<resources>
    <string name="app_name">Pachi</string>
</resources>

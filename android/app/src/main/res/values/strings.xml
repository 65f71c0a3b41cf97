<resources>
    <string name="app_name">Rung</string>
</resources>

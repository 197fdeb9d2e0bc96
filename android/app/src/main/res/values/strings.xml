<resources>
    <string name="app_name">Drawerdex</string>
</resources>

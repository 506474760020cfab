<resources>
    <string name="app_name">Wayblock</string>
</resources>

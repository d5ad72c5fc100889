<resources>
    <string name="app_name">Smena</string>
</resources>

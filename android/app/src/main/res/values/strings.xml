<resources>
    <string name="app_name">Fairplate</string>
</resources>

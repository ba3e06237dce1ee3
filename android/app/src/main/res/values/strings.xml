<resources>
    <string name="app_name">Meokjul</string>
</resources>

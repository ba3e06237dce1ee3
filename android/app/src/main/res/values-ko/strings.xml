<resources>
    <string name="app_name">먹줄</string>
</resources>

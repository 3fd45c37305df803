<resources>
    <string name="app_name">ゆびさき</string>
</resources>

<resources>
    <string name="app_name">Yubisaki</string>
</resources>

<resources>
    <string name="app_name">Backplane</string>
</resources>

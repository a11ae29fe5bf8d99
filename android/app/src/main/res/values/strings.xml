<resources>
    <string name="app_name">Passiar</string>
</resources>

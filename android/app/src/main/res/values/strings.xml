<resources>
    <string name="app_name">Invigil</string>
</resources>

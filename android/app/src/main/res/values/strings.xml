<resources>
    <string name="app_name">Algownik</string>
</resources>

<resources xmlns:tools="http://schemas.android.com/tools" tools:locale="pl">
    <string name="app_name">Algownik</string>
</resources>

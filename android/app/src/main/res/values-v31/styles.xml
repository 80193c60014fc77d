<resources>
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowSplashScreenBackground">@color/page</item>
        <item name="android:windowBackground">@color/page</item>
    </style>
</resources>

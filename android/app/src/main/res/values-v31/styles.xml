<resources>
    <!-- From Android 12 the system draws the splash, around the launcher icon. -->
    <style name="SplashTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/splash</item>
    </style>
</resources>

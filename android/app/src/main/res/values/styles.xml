<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@drawable/splash</item>
        <item name="colorAccent">@color/crimson</item>
    </style>

    <style name="SplashTheme" parent="AppTheme" />
</resources>

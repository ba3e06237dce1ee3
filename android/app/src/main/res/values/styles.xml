<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Colours the date picker and text selection. -->
        <item name="colorAccent">@color/app_primary</item>
        <item name="android:windowBackground">@color/app_background</item>
        <!-- Fields draw their own box, and AppCompat's underline can crash a screen that has many. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>

<resources>
    <string name="app_name">Lapbeam</string>

    <color name="accent">#00AEEF</color>
    <color name="charcoal">#212121</color>

    <!-- Each app gives its own page colour and Theme.Lapbeam. -->
    <style name="Theme.Lapbeam.Launch" parent="Theme.SplashScreen.IconBackground">
        <item name="windowSplashScreenBackground">@color/page</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenIconBackgroundColor">@color/charcoal</item>
        <item name="postSplashScreenTheme">@style/Theme.Lapbeam</item>
    </style>
</resources>

<resources>
    <color name="page">#E9EEF3</color>

    <style name="Theme.Lapbeam" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
        <item name="colorAccent">@color/accent</item>
        <!-- Inputs draw their own outline, and the stock background can crash React Native. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>
</resources>

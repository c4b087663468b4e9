<resources>
    <color name="page">#000000</color>

    <style name="Theme.Lapbeam" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowSwipeToDismiss">true</item>
    </style>
</resources>

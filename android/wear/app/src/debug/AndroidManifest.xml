<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- To load the bundle from Metro. A release uses no network. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>

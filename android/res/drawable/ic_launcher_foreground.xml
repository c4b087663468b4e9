<!-- The mark of assets/icon.svg, as outlines, since a vector drawable cannot skew. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="768"
    android:viewportHeight="768">
    <group android:translateX="128" android:translateY="128">
        <path android:fillColor="#FFFFFF" android:pathData="M158.4,122.6 L128.2,265.0 C113.2,335.3 158.1,392.2 228.4,392.2 L354.8,392.2 L361.2,362.0 L234.8,362.0 C181.2,362.0 147.0,318.5 158.4,265.0 L188.7,122.6 Z" />
        <path android:fillColor="#00AEEF" android:pathData="M206.5,122.6 L176.2,265.0 C166.9,308.7 194.9,344.2 238.6,344.2 L365.0,344.2 L371.4,313.9 L245.0,313.9 C218.0,313.9 200.8,292.0 206.5,265.0 L236.8,122.6 Z" />
        <path android:fillColor="#F3AA3C" android:pathData="M317.5,248.9 a35.6,35.6 0 1 0 71.2,0 a35.6,35.6 0 1 0 -71.2,0 Z" />
    </group>
</vector>

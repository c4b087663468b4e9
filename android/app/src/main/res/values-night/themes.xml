<resources>
    <color name="page">#101317</color>
</resources>

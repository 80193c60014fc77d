<resources>
    <color name="page">#0B1220</color>
    <color name="primary">#7AA7FF</color>
</resources>

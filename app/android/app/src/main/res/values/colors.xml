<resources>
    <color name="background">#06110D</color>
    <color name="accent">#C9F73A</color>
    <color name="on_accent">#0A1A0F</color>
</resources>

<resources>
    <color name="background">#0D141D</color>
    <color name="accent">#E3955C</color>
    <color name="accent_text">#F2B78A</color>
</resources>

<resources>
    <color name="primary">#4D9FE6</color>
    <color name="header">#123D6E</color>
    <color name="background">#0D0D0D</color>
</resources>

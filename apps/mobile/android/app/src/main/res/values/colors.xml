<resources>
    <color name="brand">#1769C9</color>
    <color name="primary">#1769C9</color>
    <color name="header">#1769C9</color>
    <color name="background">#F5F6F8</color>
</resources>

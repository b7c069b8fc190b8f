<resources>
    <string name="app_name" translatable="false">Tallyseal</string>
</resources>

<resources>
    <string name="app_name" translatable="false">Remanso</string>
</resources>

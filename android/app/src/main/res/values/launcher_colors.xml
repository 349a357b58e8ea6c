<resources>
    <color name="launcher_background">#28795D</color>
</resources>

<resources>
    <!-- LIGHT in src/theme/colors.ts -->
    <color name="brand">#28795D</color>
    <color name="tint">#E8F5E8</color>
    <color name="page">#F7F8FA</color>
</resources>

<resources>
    <!-- DARK in src/theme/colors.ts -->
    <color name="brand">#6FCFA6</color>
    <color name="tint">#1E3A2F</color>
    <color name="page">#101715</color>
</resources>

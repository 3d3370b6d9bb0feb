<!-- These colors and their night variants match src/theme/palettes.ts. -->
<resources>
    <color name="window_background">#FBFAF5</color>
    <color name="control_accent">@color/brand_navy</color>
    <color name="brand_navy">#1A1A2E</color>
    <color name="brand_yellow">#FFD700</color>
</resources>

<resources>
    <color name="window_background">#121212</color>
    <color name="control_accent">@color/brand_yellow</color>
</resources>

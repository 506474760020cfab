<resources>
    <color name="window_background">#F4F5F8</color>
    <bool name="is_light_theme">true</bool>
</resources>

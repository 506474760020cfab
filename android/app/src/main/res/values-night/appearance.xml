<resources>
    <color name="window_background">#0E1015</color>
    <bool name="is_light_theme">false</bool>
</resources>

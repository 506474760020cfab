<resources>
    <color name="ic_launcher_background">#0B2B22</color>
</resources>

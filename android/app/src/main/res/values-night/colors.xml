<resources>
    <color name="accent">#A5B4FC</color>
    <color name="screen_background">#0C111D</color>
</resources>

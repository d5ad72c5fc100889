<resources>
    <color name="brand">#4F46E5</color>
    <color name="accent">#4F46E5</color>
    <color name="screen_background">#F4F5F7</color>
</resources>

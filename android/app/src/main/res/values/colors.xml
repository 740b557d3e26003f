<resources>
    <color name="launch_background">#4F46E5</color>
</resources>

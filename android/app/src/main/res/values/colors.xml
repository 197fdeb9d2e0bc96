<resources>
    <color name="primary">#1B4F82</color>
    <color name="launch_background">#16324F</color>
</resources>

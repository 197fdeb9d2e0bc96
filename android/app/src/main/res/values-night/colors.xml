<resources>
    <color name="primary">#8CC2F5</color>
</resources>

<resources>
    <color name="accent">#2563eb</color>
</resources>

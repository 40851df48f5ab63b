<resources>
    <color name="crimson">#CC0033</color>
    <color name="splash">#CC0033</color>
</resources>

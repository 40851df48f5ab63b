<resources>
    <color name="splash">#8A263C</color>
</resources>

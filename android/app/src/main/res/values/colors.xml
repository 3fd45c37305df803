<resources>
    <color name="primary">#526674</color>
    <color name="background">#F5F7FA</color>
</resources>

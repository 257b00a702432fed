<resources>
    <color name="primary">#C94300</color>
    <color name="background">#F8F9FA</color>
</resources>

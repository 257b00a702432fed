<resources>
    <color name="primary">#C94300</color>
    <color name="accent">#C23F00</color>
    <color name="background">#F8F9FA</color>
    <color name="gradient_start">#CF4500</color>
    <color name="gradient_end">#D61F6F</color>
</resources>

<resources>
    <color name="accent">#FF9A62</color>
    <color name="background">#121417</color>
    <color name="gradient_start">#9E3500</color>
    <color name="gradient_end">#A31755</color>
</resources>

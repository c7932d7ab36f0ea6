<resources>
  <color name="icon_background">#7BC158</color>
  <color name="accent">#346C18</color>
</resources>

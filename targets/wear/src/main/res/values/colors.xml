<resources>
  <color name="brand">#39722A</color>
</resources>

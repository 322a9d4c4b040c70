<resources>
  <color name="app_background">#F7F4EE</color>
  <color name="app_surface">#FFFFFF</color>
  <color name="app_text">#15211F</color>
  <color name="app_text_secondary">#5A6663</color>
  <color name="app_primary">#0B5F55</color>
  <color name="app_primary_container">#E0EFEA</color>
  <color name="sky_top">#08403C</color>
  <color name="sky_bottom">#147566</color>
  <color name="sky_caption">#E0EFEA</color>
</resources>

<resources>
  <color name="app_background">#0D1413</color>
  <color name="app_surface">#17211F</color>
  <color name="app_text">#EEF2EF</color>
  <color name="app_text_secondary">#9CABA7</color>
  <color name="app_primary">#63CDB8</color>
  <color name="app_primary_container">#14352F</color>
  <color name="sky_top">#071B23</color>
  <color name="sky_bottom">#0E3336</color>
</resources>

<resources>
  <color name="splashscreen_background">#a3245c</color>
  <color name="iconBackground">#a3245c</color>
  <color name="colorPrimary">#023c69</color>
</resources>
<!-- From src/constants/palette.ts and logo.ts. -->
<resources>
  <color name="divider">#29312F</color>
  <color name="text">#F1F5F3</color>
  <color name="secondaryText">#A3B1AC</color>
  <color name="primary">#FF8F45</color>
  <color name="onPrimary">#1D0D02</color>
  <color name="success">#5FD394</color>
  <color name="error">#FF8A80</color>
  <color name="warning">#FFD88A</color>
  <color name="launcherBackground">#0F4C4A</color>
</resources>

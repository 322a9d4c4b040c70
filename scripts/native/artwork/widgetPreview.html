<!doctype html>
<!-- The sample in Android's widget picker. It follows res/layout/trip_widget.xml. -->
<style>
  @font-face {
    font-family: Fraunces;
    src: url(../../../assets/fonts/Fraunces-SemiBold.ttf);
  }
  @font-face {
    font-family: Inter;
    src: url(../../../assets/fonts/Inter-Medium.ttf);
  }
  main {
    display: grid;
    grid-template-rows: 1fr 1fr;
    height: 100vh;
    overflow: hidden;
    border-radius: 20px;
    background: #fff;
    color: #15211f;
    font: 15px Inter;
  }
  header {
    align-content: center;
    padding: 0 14px;
    background:
      url(widgetLandscape.svg) right bottom / 50% no-repeat,
      linear-gradient(#08403c, #147566);
  }
  footer {
    display: flex;
    align-items: center;
    gap: 10px;
    padding: 0 14px;
  }
</style>
<main>
  <header>
    <div style="color: #fff; font: 38px Fraunces">10 days</div>
    <div style="color: #e0efea; font-size: 13px">until China</div>
  </header>
  <footer>
    <svg width="48" height="48" viewBox="-24 -24 48 48" fill="none" stroke-width="5">
      <circle r="21.5" stroke="#e0efea" />
      <circle r="21.5" stroke="#0b5f55" pathLength="100" stroke-dasharray="42 100" transform="rotate(-90)" />
      <text y="4" fill="#15211f" font-size="12" text-anchor="middle">42%</text>
    </svg>
    <div>
      <div style="color: #5a6663; font-size: 11px; letter-spacing: 0.05em; line-height: 16px">NEXT BLOCKING TASK</div>
      Buy an eSIM or roaming plan
    </div>
  </footer>
</main>

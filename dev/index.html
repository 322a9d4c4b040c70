<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Travel Survival Kit</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <main id="root"></main>
    <template id="phone-frame">
      <div class="stage">
        <iframe title="Travel Survival Kit" allow="clipboard-read; clipboard-write"></iframe>
        <aside>
          <p>
            Browser preview: the camera, calls, brightness and live data are simulated, and Tesseract reads the photos.
          </p>
          <label><input type="checkbox" /> Landscape</label>
        </aside>
      </div>
    </template>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>

<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#212121" />
    <meta
      name="description"
      content="Live times, workouts and teams for your wireless timing system." />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <title>Lapbeam</title>
  </head>
  <body>
    <noscript>Switch on JavaScript to use Lapbeam.</noscript>
    <div id="app"></div>
    <div id="panel"></div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>

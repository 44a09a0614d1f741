<!doctype html>
<html lang="fa" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#16202E" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <script async src="/app/first-prices.js"></script>
    <style>
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; background: #f6f2ea; }
      #root { display: flex; }
      @media (prefers-color-scheme: dark) { body { background: #12151b; } }
      [data-testid="chart"] svg:not([width]) { width: 100%; height: 100%; }
      #first-prices { margin: auto; white-space: pre-line; font: 20px / 2 system-ui, sans-serif; color: #7d5a06; text-align: center; }
    </style>
  </head>
  <body>
    <div id="root"><div id="first-prices"></div></div>
  </body>
</html>

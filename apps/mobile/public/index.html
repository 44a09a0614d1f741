<!doctype html>
<html lang="fa" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#16202E" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-title" content="طلا و نقره" />
    <meta name="apple-mobile-web-app-status-bar-style" content="default" />
    <meta name="format-detection" content="telephone=no" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <script async blocking="render" fetchpriority="high" src="/app/first-prices.js"></script>
    <style>
      html { --ground: #f6f2ea; --surface: #fffdf9; --sunken: #ece6d9; --line: #ddd5c4; --ink: #16202e; --muted: #565e6b; }
      html[data-theme="dark"] { --ground: #12151b; --surface: #1b2029; --sunken: #262c37; --line: #323a47; --ink: #f3efe6; --muted: #a9b0bc; }
      @media (prefers-color-scheme: dark) { html:not([data-theme="light"]) { --ground: #12151b; --surface: #1b2029; --sunken: #262c37; --line: #323a47; --ink: #f3efe6; --muted: #a9b0bc; } }
      html { --small: 15px; --small-line: 24px; --body: 17px; --body-line: 28px; --heading: 20px; --heading-line: 32px; --title: 26px; }
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; background: var(--ground); }
      #root { display: flex; position: relative; }
      [data-testid="chart"] svg:not([width]) { width: 100%; height: 100%; }

      #first { container-type: inline-size; position: fixed; left: 0; right: 0; max-width: 488px; margin: 0 auto; padding: 0 16px; font: var(--small) / var(--small-line) system-ui, sans-serif; color: var(--muted); }
      #first h1 { margin: 0 0 4px; font-size: var(--title); line-height: 60px; color: var(--ink); }
      html[lang="fa"] #first [lang="en"], html[lang="en"] #first [lang="fa"] { display: none; }
      #first aside { height: max(70px, 16px + var(--body-line) + var(--small-line)); border-radius: 14px; background: var(--sunken); }
      #first section { display: flex; flex-wrap: wrap; margin-top: 16px; border: 1px solid var(--line); border-radius: 14px; background: var(--surface); animation: expire 0s forwards; }
      #first i { align-self: center; width: 44px; margin: 22px 18px 18px; font: bold 15px / 44px system-ui, sans-serif; text-align: center; color: #16202e; background: #e2b13c; clip-path: polygon(23% 0, 77% 0, 100% 23%, 100% 77%, 77% 100%, 23% 100%, 0 77%, 0 23%); }
      #first .silver i { background: #b9c2ce; }
      #first h2 { flex: 1; margin: 16px 0 12px; margin-inline: -4px 16px; font-size: var(--heading); line-height: var(--heading-line); color: var(--ink); }
      #first small { display: block; font: var(--small) / var(--small-line) system-ui, sans-serif; color: var(--muted); }
      #first section div { display: flex; flex-wrap: wrap; gap: 8px; width: 100%; padding: 12px 16px 16px; border-top: 1px solid var(--line); }
      #first p { flex: 1; grid-template-rows: auto 1fr; display: grid; margin: 0; }
      #first p::after { content: ""; height: 56px; margin-top: 8px; border-radius: 10px; background: var(--sunken); }
      #first b { font-size: var(--body); line-height: var(--body-line); color: var(--ink); }
      [data-signed-in] #first aside { height: calc(106px + var(--small-line)); }
      [data-crowded] #first section div { margin-top: 64px; }
      [data-crowded] #first p { flex-basis: 100%; margin-bottom: 8px; }
      @container (width < 14em) { #first aside { padding-bottom: var(--small-line); } #first small { min-height: calc(2 * var(--small-line)); } }
      @keyframes expire { to { visibility: hidden; } }
    </style>
  </head>
  <body>
    <main id="first" aria-busy="true"><h1 lang="fa">طلا و نقره</h1><h1 lang="en">Gold &amp; Silver</h1><aside></aside><div id="first-prices"><!--prices--></div></main>
    <div id="root"></div>
  </body>
</html>

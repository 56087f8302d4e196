<!doctype html>
<html lang="nl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F4F1EC" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121616" media="(prefers-color-scheme: dark)" />
    <title>Childminder Admin</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <script src="/warm-up.js" async></script>
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; background: light-dark(#f4f1ec, #121616); }
      #root { display: flex; }
    </style>
  </head>
  <body>
    <noscript>Zet JavaScript aan om deze app te gebruiken. Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>

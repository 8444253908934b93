<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#004922" />
    <meta name="description" content="GPS yardages, your group's card and the bets, settled." />
    <link rel="manifest" href="/app.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Parlark</title>
    <script async src="/preload-intl.js"></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #004922;
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
        color: #fff;
        font:
          bold 32px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript style="color: #fff">Parlark needs JavaScript.</noscript>
    <div id="root"><p id="splash">Parlark</p></div>
  </body>
</html>

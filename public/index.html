<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Scan grocery receipts, and see where the money goes." />
    <meta name="theme-color" content="#C44C2D" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fafaf8;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      #root:empty {
        background: url('/icons/icon-192.png') center / 96px no-repeat;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f0f14;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Capazo needs JavaScript. Capazo necesita JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

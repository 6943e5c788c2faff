<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f5f4f0, #101318);
        font-family:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
      }
      #root {
        display: flex;
      }
      :where(:focus-visible) {
        outline: 2px solid #3c82d6;
        outline-offset: 1px;
      }
      /* A heading takes the focus after a navigation, but it is not a control. */
      h1:focus-visible {
        outline: none;
      }
      /* By default, a Korean line may break inside a word. */
      :lang(ko) {
        word-break: keep-all;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Craft Supply</title>
    <!-- What screens/Opening.js waits for. The replies then arrive while the app is starting. -->
    <link rel="preload" as="fetch" crossorigin href="/api/store" />
    <link rel="preload" as="fetch" crossorigin href="/api/products?sort=newest&limit=12" />
    <link rel="preload" as="fetch" crossorigin href="/api/collections" />
    <link rel="preload" as="fetch" crossorigin href="/api/promotions/banner" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #faf5ee;
      }
      #root {
        display: flex;
      }
      /* It grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #191416;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This store needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

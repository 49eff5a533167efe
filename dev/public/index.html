<!doctype html>
<!-- The page of the browser preview. Expo adds the bundle's script. -->
<html lang="zh-Hant-TW">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Hongpan</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* On a phone, a vertical swipe on a chart scrolls the page. */
      [role='img'] * {
        touch-action: pan-y !important;
      }

      /* In a desktop window, the app and its sheets keep a phone's width. */
      @media (min-width: 600px) {
        html {
          background: #000;
        }
        html body {
          width: 390px;
          margin: auto;
          contain: paint;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

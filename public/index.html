<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Tonecomb</title>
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
        background: light-dark(#f2f2f7, #000);
        -webkit-user-select: none;
        user-select: none;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Tonecomb needs JavaScript to play.</noscript>
    <div id="root"></div>
  </body>
</html>

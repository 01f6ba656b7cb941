<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Cricket Bat Sensor</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      body {
        margin: 0;
        overflow: hidden;
        background: #06110d;
      }
      #root {
        display: flex;
        height: 100vh;
      }
      * {
        scrollbar-width: none;
      }
      /*
       * A phone keeps the layout of a covered screen. The browser's stack sets `display: none`,
       * under which a virtualised list measures its rows as empty and mounts all of them.
       */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./loadApp.ts"></script>
  </body>
</html>

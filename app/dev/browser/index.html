<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cricket Bat Sensor preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: center;
        gap: 32px;
        min-height: 100vh;
        margin: 0;
        background: #1b2420;
        color-scheme: dark;
      }
      iframe,
      #panel {
        width: min(390px, 100vw);
        height: min(844px, 100vh);
      }
      iframe {
        border: 0;
        border-radius: 20px;
        box-shadow:
          0 0 0 6px #000,
          0 0 0 8px #46504b;
      }
      #panel {
        overflow-y: auto;
      }
    </style>
  </head>
  <body>
    <iframe title="Phone"></iframe>
    <aside id="panel" aria-label="Simulator"></aside>
    <script type="module" src="./showPanel.tsx"></script>
  </body>
</html>

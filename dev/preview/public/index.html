<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Drawerdex</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
    <script defer src="/canvaskit/canvaskit.js"></script>
    <script type="module" src="/load-preview.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

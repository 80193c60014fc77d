<!doctype html>
<html lang="pl">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta http-equiv="Content-Security-Policy" content="frame-src 'none'" />
    <title>Algownik</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
    <script>
      // Before the first paint, so that a dark theme has no light frame.
      document.documentElement.dataset.theme = localStorage.getItem('theme');
    </script>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>

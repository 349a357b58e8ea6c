<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Remanso in development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/panel/panel.css" />
  </head>
  <body>
    <iframe
      title="Remanso"
      src="/home"
      allow="autoplay; fullscreen; picture-in-picture"
    ></iframe>
    <aside id="panel"></aside>
    <script type="module" src="/panel/main.tsx"></script>
  </body>
</html>

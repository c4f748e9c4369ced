<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Belegklar</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./device.css" />
  </head>
  <body>
    <script type="module" src="./device.tsx"></script>
  </body>
</html>

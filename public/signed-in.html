<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <link rel="icon" href="data:," />
    <title>Blog RSS Reader</title>
    <script src="/signed-in.js"></script>
  </head>
  <body>
    <p>You can close this window and go back to Blog RSS Reader.</p>
  </body>
</html>

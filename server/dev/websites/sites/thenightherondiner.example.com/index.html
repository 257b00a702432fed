<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>The Night Heron Diner</title>
  </head>
  <body>
    <h1>The Night Heron Diner</h1>
    <p>Open all night since 1987.</p>
    <a href="/menu">Menu</a>
  </body>
</html>

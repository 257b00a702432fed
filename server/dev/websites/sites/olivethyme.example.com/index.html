<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Olive &amp; Thyme</title>
  </head>
  <body>
    <h1>Olive &amp; Thyme</h1>
    <p>Open daily, 11am to 9pm. Call 512-555-0102.</p>
    <p><a href="menu.pdf">Our menu</a></p>
  </body>
</html>

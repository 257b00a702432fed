<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Sprout &amp; Spoon</title>
  </head>
  <body>
    <h1>Sprout &amp; Spoon</h1>
    <p>
      Soups, salads and wraps that change every day. Rated 4.8 in 312 reviews.
    </p>
    <p>Monday to Friday, 11.00 to 15.00. Gift cards from $25.</p>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>The Night Heron Diner</title>
  </head>
  <body>
    <h1>The Night Heron Diner</h1>
    <h2>Breakfast</h2>
    <p>
      <b>Two eggs, grits and toast</b> $6.25<br />Any style, with white or rye.
    </p>
    <p>
      <b>Buttermilk pancake</b> $7.00<br />A stack of three. Add blueberries
      $1.50
    </p>
    <p><b>Biscuits and gravy</b> $5.75<br />With black pepper sausage.</p>
    <h2>Sandwiches</h2>
    <p><b>Patty melt</b> $8.75<br />Grilled onions and Swiss on rye.</p>
    <p><b>Grilled cheese (V)</b> $6.50<br />Cheddar on Texas toast.</p>
    <p><b>Turkey club</b> $9.50<br />Three layers, with bacon.</p>
    <h2>Sides and drinks</h2>
    <p><b>Hash browns</b> $3.00</p>
    <p><b>Bottomless coffee</b> $2.25</p>
  </body>
</html>

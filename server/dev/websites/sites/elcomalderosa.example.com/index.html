<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>El Comal de Rosa</title>
  </head>
  <body>
    <h1>El Comal de Rosa</h1>
    <h2>Caldos</h2>
    <table>
      <tr>
        <th></th>
        <th>Small</th>
        <th>Large</th>
      </tr>
      <tr>
        <td>Pozole rojo</td>
        <td>7.50</td>
        <td>10.50</td>
      </tr>
      <tr>
        <td>Caldo de pollo</td>
        <td>7.00</td>
        <td>9.75</td>
      </tr>
    </table>
    <h2>Platos</h2>
    <table>
      <tr>
        <td>Chilaquiles rojos</td>
        <td>8.00</td>
      </tr>
      <tr>
        <td>Torta de milanesa</td>
        <td>8.50</td>
      </tr>
      <tr>
        <td>Chile relleno</td>
        <td>9.25</td>
      </tr>
    </table>
  </body>
</html>

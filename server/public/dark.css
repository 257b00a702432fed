:root {
  color-scheme: dark;
  --gradient: linear-gradient(90deg, #9e3500, #a31755);
  --primary-text: #ff9a62;
  --primary-tint: #3a2417;
  --background: #121417;
  --card: #1e2227;
  --border: #363c44;
  --text: #f2f4f6;
  --secondary: #a9b1ba;
  --danger: #ff8a80;
  --success: #7fdca6;
  --artwork-tint: rgb(255 255 255 / 18%);
}
.label-verified {
  background: #14352a;
}
.label-spotted {
  background: #1b2c4f;
  color: #9dbdff;
}
.label-from_restaurant {
  background: #2e2650;
  color: #c3b1ff;
}
.label-needs_check {
  background: #3d2f10;
  color: #f7c96b;
}
.label-said_in_thread {
  background: #2a2f36;
  color: #c5cbd2;
}

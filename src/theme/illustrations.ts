// Microsoft Fluent Emoji 3D (MIT licence), 256 px, from @lobehub/fluent-emoji-3d.
import antenna from '../assets/illustrations/antenna.png';
import avocado from '../assets/illustrations/avocado.png';
import beer from '../assets/illustrations/beer.png';
import bell from '../assets/illustrations/bell.png';
import bento from '../assets/illustrations/bento.png';
import bookmark from '../assets/illustrations/bookmark.png';
import burger from '../assets/illustrations/burger.png';
import burrito from '../assets/illustrations/burrito.png';
import cake from '../assets/illustrations/cake.png';
import camera from '../assets/illustrations/camera.png';
import check from '../assets/illustrations/check.png';
import chicken from '../assets/illustrations/chicken.png';
import chilli from '../assets/illustrations/chilli.png';
import cityscape from '../assets/illustrations/cityscape.png';
import cocktail from '../assets/illustrations/cocktail.png';
import coffee from '../assets/illustrations/coffee.png';
import compass from '../assets/illustrations/compass.png';
import cookie from '../assets/illustrations/cookie.png';
import croissant from '../assets/illustrations/croissant.png';
import curry from '../assets/illustrations/curry.png';
import dumpling from '../assets/illustrations/dumpling.png';
import egg from '../assets/illustrations/egg.png';
import eyes from '../assets/illustrations/eyes.png';
import falafel from '../assets/illustrations/falafel.png';
import fire from '../assets/illustrations/fire.png';
import flatbread from '../assets/illustrations/flatbread.png';
import fries from '../assets/illustrations/fries.png';
import heart from '../assets/illustrations/heart.png';
import hotDog from '../assets/illustrations/hotDog.png';
import hourglass from '../assets/illustrations/hourglass.png';
import iceCream from '../assets/illustrations/iceCream.png';
import magnifier from '../assets/illustrations/magnifier.png';
import map from '../assets/illustrations/map.png';
import meat from '../assets/illustrations/meat.png';
import noodles from '../assets/illustrations/noodles.png';
import outbox from '../assets/illustrations/outbox.png';
import pan from '../assets/illustrations/pan.png';
import pancakes from '../assets/illustrations/pancakes.png';
import party from '../assets/illustrations/party.png';
import pin from '../assets/illustrations/pin.png';
import pizza from '../assets/illustrations/pizza.png';
import plate from '../assets/illustrations/plate.png';
import prawn from '../assets/illustrations/prawn.png';
import receipt from '../assets/illustrations/receipt.png';
import rice from '../assets/illustrations/rice.png';
import roti from '../assets/illustrations/roti.png';
import salad from '../assets/illustrations/salad.png';
import sandwich from '../assets/illustrations/sandwich.png';
import scroll from '../assets/illustrations/scroll.png';
import shield from '../assets/illustrations/shield.png';
import softDrink from '../assets/illustrations/softDrink.png';
import spaghetti from '../assets/illustrations/spaghetti.png';
import stew from '../assets/illustrations/stew.png';
import sushi from '../assets/illustrations/sushi.png';
import taco from '../assets/illustrations/taco.png';
import tea from '../assets/illustrations/tea.png';
import trophy from '../assets/illustrations/trophy.png';
import warning from '../assets/illustrations/warning.png';
import wave from '../assets/illustrations/wave.png';
import wine from '../assets/illustrations/wine.png';

export const illustrations = {
  antenna,
  avocado,
  beer,
  bell,
  bento,
  bookmark,
  burger,
  burrito,
  cake,
  camera,
  check,
  chicken,
  chilli,
  cityscape,
  cocktail,
  coffee,
  compass,
  cookie,
  croissant,
  curry,
  dumpling,
  egg,
  eyes,
  falafel,
  fire,
  flatbread,
  fries,
  heart,
  hotDog,
  hourglass,
  iceCream,
  magnifier,
  map,
  meat,
  noodles,
  outbox,
  pan,
  pancakes,
  party,
  pin,
  pizza,
  plate,
  prawn,
  receipt,
  rice,
  roti,
  salad,
  sandwich,
  scroll,
  shield,
  softDrink,
  spaghetti,
  stew,
  sushi,
  taco,
  tea,
  trophy,
  warning,
  wave,
  wine,
};

export type IllustrationName = keyof typeof illustrations;

// Microsoft Fluent Emoji 3D (MIT licence), 256 px, from @lobehub/fluent-emoji-3d.
import antenna from '../assets/illustrations/antenna.png';
import avocado from '../assets/illustrations/avocado.png';
import bell from '../assets/illustrations/bell.png';
import bookmark from '../assets/illustrations/bookmark.png';
import burger from '../assets/illustrations/burger.png';
import camera from '../assets/illustrations/camera.png';
import check from '../assets/illustrations/check.png';
import chicken from '../assets/illustrations/chicken.png';
import chilli from '../assets/illustrations/chilli.png';
import cityscape from '../assets/illustrations/cityscape.png';
import coffee from '../assets/illustrations/coffee.png';
import compass from '../assets/illustrations/compass.png';
import croissant from '../assets/illustrations/croissant.png';
import curry from '../assets/illustrations/curry.png';
import dumpling from '../assets/illustrations/dumpling.png';
import egg from '../assets/illustrations/egg.png';
import eyes from '../assets/illustrations/eyes.png';
import fire from '../assets/illustrations/fire.png';
import flatbread from '../assets/illustrations/flatbread.png';
import heart from '../assets/illustrations/heart.png';
import hourglass from '../assets/illustrations/hourglass.png';
import magnifier from '../assets/illustrations/magnifier.png';
import map from '../assets/illustrations/map.png';
import meat from '../assets/illustrations/meat.png';
import noodles from '../assets/illustrations/noodles.png';
import outbox from '../assets/illustrations/outbox.png';
import party from '../assets/illustrations/party.png';
import pin from '../assets/illustrations/pin.png';
import pizza from '../assets/illustrations/pizza.png';
import plate from '../assets/illustrations/plate.png';
import prawn from '../assets/illustrations/prawn.png';
import receipt from '../assets/illustrations/receipt.png';
import salad from '../assets/illustrations/salad.png';
import sandwich from '../assets/illustrations/sandwich.png';
import scroll from '../assets/illustrations/scroll.png';
import shield from '../assets/illustrations/shield.png';
import spaghetti from '../assets/illustrations/spaghetti.png';
import stew from '../assets/illustrations/stew.png';
import sushi from '../assets/illustrations/sushi.png';
import taco from '../assets/illustrations/taco.png';
import trophy from '../assets/illustrations/trophy.png';
import warning from '../assets/illustrations/warning.png';
import wave from '../assets/illustrations/wave.png';

export const illustrations = {
  antenna,
  avocado,
  bell,
  bookmark,
  burger,
  camera,
  check,
  chicken,
  chilli,
  cityscape,
  coffee,
  compass,
  croissant,
  curry,
  dumpling,
  egg,
  eyes,
  fire,
  flatbread,
  heart,
  hourglass,
  magnifier,
  map,
  meat,
  noodles,
  outbox,
  party,
  pin,
  pizza,
  plate,
  prawn,
  receipt,
  salad,
  sandwich,
  scroll,
  shield,
  spaghetti,
  stew,
  sushi,
  taco,
  trophy,
  warning,
  wave,
};

export type IllustrationName = keyof typeof illustrations;

import type { MapPin } from '../map';
import { separatePins } from '../separatePins';
import type { Bounds } from './mapBounds';

/** How much longer a degree of latitude is drawn than one of longitude, within `bounds`. */
function getLatitudeStretch({ south, north }: Bounds): number {
  return 1 / Math.cos(((south + north) / 2) * (Math.PI / 180));
}

/** The points per degree of longitude at which `bounds` fills an area of `width` by `height` points. */
export function getFittedScale(
  bounds: Bounds,
  width: number,
  height: number,
): number {
  const { south, north, west, east } = bounds;
  return Math.min(
    width / (east - west),
    height / ((north - south) * getLatitudeStretch(bounds)),
  );
}

/** `pins` at coordinates where none overlaps another, on a map with `scale` points per degree of longitude. */
export function separateMapPins(
  pins: readonly MapPin[],
  pinSize: number,
  bounds: Bounds,
  scale: number,
): MapPin[] {
  const latitudeScale = scale * getLatitudeStretch(bounds);
  const points = pins.map(pin => ({
    pin,
    x: pin.lng * scale,
    y: pin.lat * latitudeScale,
  }));
  return separatePins(points, pinSize).map(({ pin, x, y }) => ({
    ...pin,
    lat: y / latitudeScale,
    lng: x / scale,
  }));
}

export function NearbyScreen() {
  return null;
}

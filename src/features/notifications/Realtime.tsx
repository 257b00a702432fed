export function Realtime() {
  return null;
}

export function CityPickerScreen() {
  return null;
}

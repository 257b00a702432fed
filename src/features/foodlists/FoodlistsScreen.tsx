export function FoodlistsScreen() {
  return null;
}

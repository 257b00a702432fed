export async function loadCities(): Promise<void> {}

const form = document.getElementById('upload');
const { cityId, restaurantName } = form.elements;
const submitButton = form.querySelector('button');
const submitText = submitButton.textContent;

restaurantName?.addEventListener('input', async () => {
  const query = restaurantName.value.trim();
  if (!cityId.value || !query) return;
  const response = await fetch(
    `/restaurants?${new URLSearchParams({ cityId: cityId.value, query })}`,
  );
  if (!response.ok || query !== restaurantName.value.trim()) return;
  const { items } = await response.json();
  restaurantName.list.replaceChildren(
    ...items.map(item => new Option(item.name)),
  );
});

// A photo takes several seconds to read.
form.addEventListener('submit', () =>
  Object.assign(submitButton, { disabled: true, textContent: 'Reading…' }),
);
addEventListener('pageshow', () =>
  Object.assign(submitButton, { disabled: false, textContent: submitText }),
);

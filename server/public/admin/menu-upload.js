const form = document.getElementById('upload');
const { cityId, restaurantName, files } = form.elements;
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

files.addEventListener('change', () => {
  const { maxCount, maxBytes } = files.dataset;
  const largeFile = [...files.files].find(file => file.size > maxBytes);
  const countMessage =
    files.files.length > maxCount ? `Choose up to ${maxCount} files.` : '';
  files.setCustomValidity(
    largeFile
      ? `${largeFile.name} is over ${maxBytes / 2 ** 20} MB.`
      : countMessage,
  );
  files.reportValidity();
});

// A photo takes several seconds to read.
form.addEventListener('submit', () =>
  Object.assign(submitButton, { disabled: true, textContent: 'Reading…' }),
);
addEventListener('pageshow', () =>
  Object.assign(submitButton, { disabled: false, textContent: submitText }),
);

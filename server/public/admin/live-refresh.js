// Reloads the [data-live] part of the page while it holds a [data-refreshes] element.
const REFRESH_INTERVAL_MS = 2000;

async function refreshPage() {
  const current = document.querySelector('[data-live]');
  if (!current.querySelector('[data-refreshes]')) return;
  // After a network error, the next interval tries again.
  const response = await fetch(location.href).catch(() => null);
  if (!response?.ok) return;
  const page = new DOMParser().parseFromString(
    await response.text(),
    'text/html',
  );
  for (const selector of [
    '[data-live]',
    '#navigation a[href="/admin/menus"]',
  ]) {
    const [part, newPart] = [document, page].map(root =>
      root.querySelector(selector),
    );
    if (newPart && !newPart.isEqualNode(part)) part.replaceWith(newPart);
  }
}

setInterval(refreshPage, REFRESH_INTERVAL_MS);

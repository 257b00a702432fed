const CARD_DELAY_MS = 300;
const form = document.getElementById('review');
const sourceLines = [...document.querySelectorAll('.source-text p')];
let cardTimer;
let cardRequest;
let hasEdits = false;

function listLineBoxes(root) {
  return [...root.querySelectorAll('[data-line]')];
}

function updateTotals() {
  for (const sectionBox of form.querySelectorAll('[data-section]')) {
    const boxes = listLineBoxes(sectionBox.closest('tbody'));
    sectionBox.checked = boxes.every(box => box.checked);
    sectionBox.indeterminate =
      !sectionBox.checked && boxes.some(box => box.checked);
  }
  const count = form.querySelectorAll('[name^="selected-"]:checked').length;
  document.getElementById('price-count').textContent =
    `${count} ${count === 1 ? 'price' : 'prices'}`;
}

async function updateCard() {
  cardRequest?.abort();
  cardRequest = new AbortController();
  const card = document.getElementById('card');
  const response = await fetch(form.dataset.cardUrl, {
    method: 'POST',
    body: new URLSearchParams(new FormData(form)),
    redirect: 'error',
    signal: cardRequest.signal,
  }).catch(() => null);
  if (response?.ok) card.innerHTML = await response.text();
  card.classList.toggle('is-outdated', !response?.ok);
}

function handleEdit({ target }) {
  if (target.matches('[data-section]')) {
    for (const box of listLineBoxes(target.closest('tbody')))
      box.checked = target.checked;
  } else if (target.type === 'text') {
    // Correcting a line shows that it is wanted.
    target.closest('tr').querySelector('[data-line]').checked = true;
  }
  hasEdits = true;
  updateTotals();
  clearTimeout(cardTimer);
  cardTimer = setTimeout(updateCard, CARD_DELAY_MS);
}

/** Marks the line of the source that holds the dish of the focused row. */
function markSourceLine({ target }) {
  const dishInput = target.closest('tr')?.querySelector('[name^="dish-"]');
  const name = dishInput?.defaultValue.replace(/ \(.*/, '').toLowerCase();
  const matches = name
    ? sourceLines.filter(line => line.textContent.toLowerCase().includes(name))
    : [];
  const [line] = matches.sort(
    (first, second) => first.textContent.length - second.textContent.length,
  );
  document.querySelector('.is-marked')?.classList.remove('is-marked');
  if (!line) return;
  line.classList.add('is-marked');
  const pages = document.getElementById('source-pages');
  pages.scrollTo({ top: line.offsetTop - pages.clientHeight / 3 });
}

function handleKey(event) {
  if (event.key !== 'Enter' || event.isComposing) return;
  if (event.ctrlKey || event.metaKey) {
    event.preventDefault();
    // A held key would go on to publish the next menu.
    if (!event.repeat) form.requestSubmit();
  } else if (event.target.form === form && event.target.matches('input')) {
    event.preventDefault();
    const inputs = [
      ...form.querySelectorAll(`[name^="${event.target.name.split('-')[0]}-"]`),
    ];
    inputs[inputs.indexOf(event.target) + 1]?.focus();
  }
}

form.addEventListener('input', handleEdit);
form.addEventListener('focusin', markSourceLine);
form.addEventListener('click', ({ target }) => {
  if (!target.dataset.name) return;
  const dishInput = target.closest('tr').querySelector('[name^="dish-"]');
  dishInput.value = target.dataset.name;
  dishInput.focus();
  target.remove();
  handleEdit({ target: dishInput });
});
document.addEventListener('keydown', handleKey);
document.addEventListener('submit', () => (hasEdits = false));
addEventListener('beforeunload', event => hasEdits && event.preventDefault());
updateTotals();

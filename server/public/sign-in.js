const form = document.querySelector('form');

form.elements.email.focus();

// Sending takes a moment, and a second tap would cancel the first request's redirect.
form.addEventListener('submit', () => {
  const button = form.querySelector('button');
  button.disabled = true;
  button.textContent = 'Sending…';
});

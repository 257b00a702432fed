// Keeps a submitted form in the tab's storage, and fills it in again if a sign-in interrupted the submission.
const STORAGE_KEY = 'submittedForm';

/** The controls that hold what the user entered, and the version of the record that they saw. */
function listControls(form) {
  return [...form.elements].filter(
    ({ name, type }) =>
      name === 'version' ||
      (name && !['hidden', 'submit', 'file'].includes(type)),
  );
}

function storeForm({ target: form }) {
  const action = form.getAttribute('action');
  if (form.method !== 'post' || action.startsWith('/admin/sign-')) return;
  const names = new Set(listControls(form).map(control => control.name));
  const entries = [...new FormData(form)].filter(([name]) => names.has(name));
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ action, entries }));
}

function restoreForm({ action, entries }) {
  const notice = document.getElementById('restored-notice');
  notice.hidden = false;
  notice.role = 'alert';
  const forms = [...document.forms].filter(
    form => form.getAttribute('action') === action,
  );
  // Several forms share an action only if each is one button, with nothing to restore.
  if (forms.length !== 1) return;
  const [form] = forms;
  const values = new URLSearchParams(entries);
  const versions = values.getAll('version');
  for (const control of listControls(form)) {
    if (control.type === 'checkbox') {
      control.checked = values.has(control.name, control.value);
    } else if (control.name === 'version') {
      if (!versions.includes(control.value)) control.value = versions[0];
    } else if (values.has(control.name)) {
      control.value = values.get(control.name);
    }
  }
  form.closest('details')?.setAttribute('open', '');
  form.dispatchEvent(new Event('input'));
}

function resumeStoredForm() {
  const stored = JSON.parse(sessionStorage.getItem(STORAGE_KEY));
  if (!stored) return;
  if (document.querySelector('[data-interrupts-form]')) {
    sessionStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ ...stored, isInterrupted: true }),
    );
    return;
  }
  sessionStorage.removeItem(STORAGE_KEY);
  if (stored.isInterrupted) restoreForm(stored);
}

/** The second click of a double click can land on the next page, where another record's button has taken the position. */
function ignoreSecondClick(event) {
  if (event.detail > 1 && event.target.closest('button')?.form) {
    event.preventDefault();
  }
}

/** The server rejects a whole upload that exceeds a limit, so the limits are checked before it is sent. */
function checkFileLimits({ target: input }) {
  if (input.type !== 'file') return;
  const { maxCount, maxBytes } = input.dataset;
  const largeFile = [...input.files].find(file => file.size > maxBytes);
  const countMessage =
    input.files.length > maxCount ? `Choose up to ${maxCount} files.` : '';
  input.setCustomValidity(
    largeFile
      ? `${largeFile.name} is over ${maxBytes / 2 ** 20} MB.`
      : countMessage,
  );
  input.reportValidity();
}

document.addEventListener('change', checkFileLimits);
document.addEventListener('submit', storeForm);
document.addEventListener('click', ignoreSecondClick);
resumeStoredForm();

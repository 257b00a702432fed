export function getRootElement(): HTMLElement {
  const element = document.getElementById('root');
  if (!element) {
    throw new Error('index.html has no element with id "root".');
  }
  return element;
}

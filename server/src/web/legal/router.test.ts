import { expect, it } from 'vitest';
import { useTestApp } from '../../test/app.js';

const { request } = useTestApp();

it.each([
  ['/terms', 'Terms'],
  ['/privacy', 'Privacy policy'],
])('%s names the operator', async (path, title) => {
  const { text } = await request().get(path).expect(200);

  expect(text).toContain(`<h1>${title}</h1>`);
  expect(text).toContain('Fairplate is run by Fairplate Ltd');
});

it.each(['/terms', '/privacy'])(
  "%s links to the operator's contact",
  async path => {
    const { text } = await request().get(path).expect(200);

    expect(text).toContain('href="mailto:hello@fairplate.example"');
  },
);

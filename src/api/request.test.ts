import { getRequests, mockApi } from '../test/mockApi';
import { api } from './request';

test('a path parameter is percent-encoded', async () => {
  mockApi({ 'GET /foodlists/..%2Fme': { id: 'list-1' } });

  const list = await api.get('/foodlists/{id}', { path: { id: '../me' } });

  expect(list.id).toBe('list-1');
});

test('query parameters are sent', async () => {
  mockApi({ 'GET /cities': { items: [] } });

  await api.get('/cities', { query: { query: 'aus' } });

  expect(getRequests('GET /cities')).toMatchObject([
    { params: { query: 'aus' } },
  ]);
});

/** Never called: `tsc` fails if one of these calls compiles. */
export function checkRejectedCalls() {
  // @ts-expect-error The path does not exist.
  void api.get('/meal');
  // @ts-expect-error The path has no such method.
  void api.post('/health');
  // @ts-expect-error The path parameter is missing.
  void api.get('/meals/{id}');
  // @ts-expect-error The query parameter does not exist.
  void api.get('/cities', { query: { name: 'Austin' } });
  // @ts-expect-error The body lacks a required field.
  void api.post('/recommendations', { body: {} });
}

import type { RequestListener } from 'node:http';
import { startHttpServer } from './sign-in/loopback-server.js';

/** Serves `pages` by path on a loopback port. A page is its content or a handler. Changes to `pages` take effect at once. */
export async function startWebsite(
  pages: Record<string, string | Buffer | RequestListener>,
) {
  const requestedPaths: string[] = [];
  const url = await startHttpServer((request, response) => {
    const path = request.url!;
    const page = pages[path] ?? pages['*'];
    requestedPaths.push(path);
    if (typeof page === 'function') return page(request, response);
    response.writeHead(page === undefined ? 404 : 200, {
      'Content-Type': path.endsWith('.pdf') ? 'application/pdf' : 'text/html',
    });
    response.end(page);
  });
  return { url, pages, requestedPaths };
}

export function redirectTo(location: string): RequestListener {
  return (_request, response) =>
    response.writeHead(302, { Location: location }).end();
}

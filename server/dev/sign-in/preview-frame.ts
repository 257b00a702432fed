import { Router, type RequestHandler } from 'express';

const APP_SCHEME = 'fairplate://';
const REDIRECT_PATH = '/dev/app-redirect';
const REDIRECT_PAGE = `<!doctype html>
<title>Returning to Fairplate</title>
<script>
  const url = decodeURIComponent(location.hash.slice(1));
  parent.postMessage({ type: 'fairplate-redirect', url }, '*');
</script>`;

/**
 * The browser preview shows the web sign-in in an iframe, which the production
 * headers forbid and which cannot follow a redirect to the app's scheme.
 */
const adaptResponseToFrame: RequestHandler = (request, response, next) => {
  if (request.get('Sec-Fetch-Dest') === 'iframe') {
    response.removeHeader('X-Frame-Options');
    response.removeHeader('Content-Security-Policy');
    // The sign-in pages set their own policy and their redirects later.
    const setHeader = response.setHeader.bind(response);
    response.setHeader = (name, value) => {
      const text = String(value);
      switch (name.toLowerCase()) {
        case 'content-security-policy':
          return setHeader(name, text.replace(/frame-ancestors[^;]*;?/, ''));
        case 'location':
          return setHeader(name, toFrameLocation(text));
        default:
          return setHeader(name, value);
      }
    };
  }
  next();
};

function toFrameLocation(url: string): string {
  return url.startsWith(APP_SCHEME)
    ? `${REDIRECT_PATH}#${encodeURIComponent(url)}`
    : url;
}

export function createPreviewFrameRouter(): Router {
  return Router()
    .use(['/sign-in', '/dev'], adaptResponseToFrame)
    .get(REDIRECT_PATH, (_request, response) => {
      response.send(REDIRECT_PAGE);
    });
}

import { z } from 'zod';

const webUrlSchema = z.union([
  z.httpUrl(),
  // A development server, by its port. Whether a host may be requested is decided on each connection.
  z
    .url({ protocol: /^https?$/, hostname: /^(localhost|\d+(\.\d+){3})$/ })
    .regex(/^http.*:\d+(\/|$)/),
]);

/** Returns `text` as an HTTP or HTTPS address, or undefined if it is not one. People often leave out the scheme. */
export function parseWebUrl(text: string): string | undefined {
  const startsWithHost = /^[\p{L}\d_-]+(\.[\p{L}\d_-]+)+([/?#]|$)/u.test(text);
  const { data: url } = webUrlSchema.safeParse(
    startsWithHost ? `https://${text}` : text,
  );
  return url && new URL(url).href;
}

import { z } from 'zod';

const webUrlSchema = z.httpUrl();

/** Returns `text` as an HTTP or HTTPS address, or undefined if it is not one. People often leave out the scheme. */
export function parseWebUrl(text: string): string | undefined {
  const startsWithHost = /^[\p{L}\d_-]+(\.[\p{L}\d_-]+)+([/?#]|$)/u.test(text);
  const { data: url } = webUrlSchema.safeParse(
    startsWithHost ? `https://${text}` : text,
  );
  return url && new URL(url).href;
}

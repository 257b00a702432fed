import { constants, gzipSync } from 'node:zlib';
import type { Response } from 'express';

/** A shorter body fits in one packet as it is. */
const MIN_COMPRESSED_LENGTH = 1024;

/**
 * Sends `jsonText`, compressed if the client accepts gzip. For a few kilobytes, one synchronous call blocks less of the
 * event loop than the `compression` middleware's stream, and the response leaves in one write.
 */
export function sendJsonText(response: Response, jsonText: string): void {
  response.type('json').vary('Accept-Encoding');
  if (
    jsonText.length >= MIN_COMPRESSED_LENGTH &&
    response.req.acceptsEncodings('gzip')
  ) {
    response
      .set('Content-Encoding', 'gzip')
      .send(gzipSync(jsonText, { level: constants.Z_BEST_SPEED }));
  } else {
    response.send(jsonText);
  }
}

import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import pLimit, { type LimitFunction } from 'p-limit';
import { useAgent } from 'request-filtering-agent';
import { isPublicAddress } from './address-check.js';

export interface WebResponse {
  status: number;
  /** The `Location` header. */
  location?: string;
  /** The `Content-Type` header. */
  contentType?: string;
  /** Empty unless `status` is 200. */
  body: Buffer;
}

export interface WebFetcher {
  /**
   * Sends one GET request, and follows no redirect.
   *
   * @throws FetchError, or the reason of `signal` if that aborts.
   */
  fetch(url: URL, maxBytes: number, signal: AbortSignal): Promise<WebResponse>;
}

export class FetchError extends Error {
  constructor(
    readonly reason:
      'private_address' | 'too_large' | 'timeout' | 'connection_failed',
    message: string,
  ) {
    super(message);
  }
}

interface FetcherOptions {
  /** The operator's public URL and contact address, for the User-Agent. */
  publicUrl: string;
  contactEmail: string;
  /** Decides on each IP address that a connection is about to use, after DNS resolution. */
  isAddressAllowed?: (address: string) => boolean;
  /** Covers the whole response. */
  timeoutMs?: number;
}

/** The name that robots.txt rules address. */
export const ROBOT_NAME = 'FairplateBot';
const DEFAULT_TIMEOUT_MS = 20_000;

async function readBody(
  response: IncomingMessage,
  maxBytes: number,
): Promise<Buffer> {
  const sizeError = new FetchError(
    'too_large',
    `The response exceeds ${maxBytes} bytes`,
  );
  if (Number(response.headers['content-length']) > maxBytes) throw sizeError;
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of response as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw sizeError;
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Fetches untrusted URLs. Requests to one host are serialized. */
export function createWebFetcher({
  publicUrl,
  contactEmail,
  isAddressAllowed = isPublicAddress,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: FetcherOptions): WebFetcher {
  const headers = {
    'User-Agent': `${ROBOT_NAME}/1.0 (+${publicUrl}; ${contactEmail})`,
    Accept: 'text/html, application/pdf, image/*, */*;q=0.1',
    // With no compression, the byte limit also limits memory.
    'Accept-Encoding': 'identity',
  };
  const queuesByHost = new Map<string, LimitFunction>();

  async function sendRequest(
    url: URL,
    maxBytes: number,
    signal: AbortSignal,
  ): Promise<WebResponse> {
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const agent = useAgent(url.href, {
      // `filter` alone decides.
      allowPrivateIPAddress: true,
      allowMetaIPAddress: true,
      filter(address) {
        if (isAddressAllowed(address)) return true;
        throw new FetchError(
          'private_address',
          `${url.hostname} resolves to ${address}, which is not public`,
        );
      },
    });
    const request = (url.protocol === 'https:' ? https : http).get(url, {
      agent,
      headers,
      signal: AbortSignal.any([signal, timeoutSignal]),
    });
    try {
      const [response] = (await once(request, 'response')) as [IncomingMessage];
      // From here on, an error also ends the response's stream, where it is handled.
      request.on('error', () => {});
      return {
        status: response.statusCode ?? 0,
        location: response.headers.location,
        contentType: response.headers['content-type'],
        body:
          response.statusCode === 200
            ? await readBody(response, maxBytes)
            : Buffer.alloc(0),
      };
    } catch (error) {
      signal.throwIfAborted();
      if (error instanceof FetchError) throw error;
      throw timeoutSignal.aborted
        ? new FetchError(
            'timeout',
            `${url.href} took longer than ${timeoutMs} ms`,
          )
        : new FetchError('connection_failed', `${url.href}: ${String(error)}`);
    } finally {
      request.destroy();
    }
  }

  return {
    async fetch(url, maxBytes, signal) {
      const queue = queuesByHost.get(url.hostname) ?? pLimit(1);
      queuesByHost.set(url.hostname, queue);
      try {
        return await queue(sendRequest, url, maxBytes, signal);
      } finally {
        if (queue.activeCount + queue.pendingCount === 0)
          queuesByHost.delete(url.hostname);
      }
    },
  };
}

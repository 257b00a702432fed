import { getErrorMessage, ProviderUnavailableError } from './errors.js';

interface PostRequest {
  headers?: Record<string, string>;
  body: string | URLSearchParams;
  timeoutMs: number;
}

export interface ProviderResponse {
  status: number;
  /** The parsed JSON, or undefined when the body is empty or not JSON. */
  body: unknown;
}

/** Sends a POST. A timeout or network failure throws ProviderUnavailableError. */
export async function sendPostRequest(
  url: string,
  { headers, body, timeoutMs }: PostRequest,
): Promise<ProviderResponse> {
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return {
      status: response.status,
      body: await response.json().catch(ignoreSyntaxError),
    };
  } catch (error) {
    throw new ProviderUnavailableError(
      `POST to ${new URL(url).host} failed: ${getErrorMessage(error)}`,
    );
  }
}

function ignoreSyntaxError(error: unknown): undefined {
  if (!(error instanceof SyntaxError)) {
    throw error;
  }
}

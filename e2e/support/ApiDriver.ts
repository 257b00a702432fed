import { randomBytes } from 'node:crypto';
import type { APIRequestContext } from '@playwright/test';
import type { DEMO_POSITIONS } from '../../dev/deviceState';

export type DemoCity = keyof typeof DEMO_POSITIONS;

export interface TestUser {
  id: string;
  username: string;
  token: string;
}

type RequestOptions = NonNullable<Parameters<APIRequestContext['fetch']>[1]> & {
  user?: Pick<TestUser, 'token'>;
};

/** Calls the real API, to arrange a test's data and to check what the server stored. */
export class ApiDriver {
  constructor(
    private readonly request: APIRequestContext,
    readonly url: string,
  ) {}

  /** Returns the response, whatever its status. */
  sendRequest(method: string, path: string, options: RequestOptions = {}) {
    const { user, ...fetchOptions } = options;
    return this.request.fetch(`${this.url}${path}`, {
      method,
      headers: user && { authorization: `Bearer ${user.token}` },
      ...fetchOptions,
    });
  }

  /** Returns the parsed body, and throws unless the status is 2xx. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read bodies without annotations
  async fetchJson<Body = any>(
    method: string,
    path: string,
    options?: RequestOptions,
  ): Promise<Body> {
    const response = await this.sendRequest(method, path, options);
    const text = await response.text();
    if (!response.ok()) {
      throw new Error(
        `${method} ${path} returned ${response.status()}: ${text}`,
      );
    }
    return JSON.parse(text || 'null') as Body;
  }

  /** Signs in, creating the user if `username` is new. The default is a random name. */
  async createUser({
    username = `local_${randomBytes(3).toString('hex')}`,
    accountAgeDays = 30,
  } = {}): Promise<TestUser> {
    const { token } = await this.fetchJson<TestUser>('POST', '/dev/sessions', {
      data: { username, accountAgeDays },
    });
    const { id } = await this.fetchJson<TestUser>('GET', '/me', {
      user: { token },
    });
    return { id, username, token };
  }

  async getCityId(city: DemoCity): Promise<string> {
    const { items } = await this.fetchJson<{ items: [{ id: string }] }>(
      'GET',
      '/cities',
      { params: { query: city } },
    );
    return items[0].id;
  }

  /** Returns the last sign-in code sent to an email address or an E.164 number. */
  async getLoggedCode(address: string): Promise<string> {
    const { code } = await this.fetchJson<{ code: string }>(
      'GET',
      '/dev/codes',
      { params: { address } },
    );
    return code;
  }
}

export const API_URL = `http://${location.hostname}:${import.meta.env.API_PORT}`;

/** Calls a route under /dev: a POST when `body` is given, else a GET. */
export async function callDevRoute<Result>(
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(`${API_URL}/dev${path}`, {
    ...(body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    }),
  });
  if (!response.ok) {
    throw new Error(
      `/dev${path} returned ${response.status}: ${await response.text()}`,
    );
  }
  return (await response.json()) as Result;
}

import { awaitWithTimeout } from '../native/awaitWithTimeout';

const REQUEST_TIMEOUT_MS = 8_000;

/** The timeout covers the response body too. */
export async function fetchJson(url: string, options?: RequestInit): Promise<unknown> {
  const controller = new AbortController();
  // React Native sends cookies by default, which would let a CDN recognise the device.
  const bodyPromise = fetch(url, { ...options, credentials: 'omit', signal: controller.signal }).then(readBody);
  try {
    return await awaitWithTimeout(bodyPromise, REQUEST_TIMEOUT_MS);
  } catch (error) {
    controller.abort();
    throw error;
  }
}

function readBody(response: Response): Promise<unknown> {
  if (!response.ok) {
    throw new Error(`${response.url} responded with status ${response.status}.`);
  }
  return response.json();
}

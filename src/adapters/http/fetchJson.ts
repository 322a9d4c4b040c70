const REQUEST_TIMEOUT_MS = 8_000;

/** The timeout covers the response body too. */
export async function fetchJson(url: string, options?: RequestInit): Promise<unknown> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    // React Native sends cookies by default, which would let a CDN recognise the device.
    const response = await fetch(url, { ...options, credentials: 'omit', signal: controller.signal });
    if (!response.ok) {
      throw new Error(`${url} responded with status ${response.status}.`);
    }
    return await response.json();
  } finally {
    clearTimeout(timer);
  }
}

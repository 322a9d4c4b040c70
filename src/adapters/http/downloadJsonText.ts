const STALL_TIMEOUT_MS = 8_000;

/**
 * Downloads a JSON file of `byteCount` bytes. Rejects when no data arrives for `STALL_TIMEOUT_MS`, or when the file is
 * larger. It uses XMLHttpRequest because React Native's `fetch` neither streams nor reports progress.
 */
export function downloadJsonText(
  url: string,
  byteCount: number,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const request = new XMLHttpRequest();
  let stallTimer: ReturnType<typeof setTimeout>;
  let reportedFraction = 0;

  return new Promise<string>((resolve, reject) => {
    const abortDownload = (reason: string) => {
      reject(new Error(`The download of ${url} ${reason}.`));
      request.onprogress = null;
      request.abort();
    };
    const restartStallTimer = () => {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => abortDownload(`stalled for ${STALL_TIMEOUT_MS} ms`), STALL_TIMEOUT_MS);
    };

    request.onprogress = () => {
      // On Android, the event's `loaded` never advances for a text response. The text's length is a close lower bound.
      const receivedCount = request.responseText.length;
      if (receivedCount > byteCount) {
        abortDownload(`exceeded ${byteCount} bytes`);
        return;
      }
      restartStallTimer();
      const fraction = Math.floor((100 * receivedCount) / byteCount) / 100;
      if (fraction > reportedFraction) {
        reportedFraction = fraction;
        onProgress(fraction);
      }
    };
    request.onload = () => {
      const contentType = request.getResponseHeader('Content-Type');
      if (request.status !== 200 || !contentType?.startsWith('application/json')) {
        abortDownload(`returned status ${request.status} and type ${contentType}`);
      } else {
        onProgress(1);
        resolve(request.responseText);
      }
    };
    request.onerror = () => abortDownload('failed with a network error');
    request.ontimeout = () => abortDownload('timed out');

    request.open('GET', url);
    request.withCredentials = false;
    request.send();
    restartStallTimer();
  }).finally(() => clearTimeout(stallTimer));
}

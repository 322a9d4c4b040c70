/** Settles as `promise` does, or rejects after `timeoutMilliseconds`. */
export function awaitWithTimeout<Value>(promise: Promise<Value>, timeoutMilliseconds: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Timed out after ${timeoutMilliseconds} ms.`)),
      timeoutMilliseconds,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

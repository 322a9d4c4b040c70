import { afterAll, afterEach, beforeAll } from '@jest/globals';
import type { RequestHandler } from 'msw';
import { setupServer } from 'msw/native';

/** Intercepts `fetch` and XMLHttpRequest with msw for the enclosing tests. A request with no handler fails. */
export function setUpMockNetwork(...handlers: RequestHandler[]) {
  const network = setupServer(...handlers);
  beforeAll(() => {
    // msw also needs `XMLHttpRequestUpload` and `Document`, for `instanceof` checks.
    Object.assign(globalThis, {
      XMLHttpRequest: XmlHttpRequestStub,
      XMLHttpRequestUpload: UploadStub,
      Document: class {},
    });
    network.listen({ onUnhandledRequest: 'error' });
  });
  afterEach(() => network.resetHandlers());
  afterAll(() => network.close());
  return network;
}

class UploadStub {}

/** Jest has no XMLHttpRequest. msw wraps these members, and itself supplies the response and its events. */
class XmlHttpRequestStub {
  readonly HEADERS_RECEIVED = 2;
  readonly LOADING = 3;
  readonly DONE = 4;
  responseType = '';
  upload = new UploadStub();
  open() {}
  send() {}
  abort() {}
  addEventListener() {}
  getResponseHeader() {}
  getAllResponseHeaders() {}
}

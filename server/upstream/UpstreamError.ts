import { HTTPException } from 'hono/http-exception';

/** Its message holds no URL, API key, or part of a request or response body. */
export class UpstreamError extends Error {}

/** Text for the log. Only the server's own messages are kept, because another can quote a client's text. */
export function describeError(error: unknown): string {
  if (error instanceof UpstreamError || error instanceof HTTPException) {
    return error.message;
  }
  return `Unexpected ${error instanceof Error ? error.name : 'error'}.`;
}

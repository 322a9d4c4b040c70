/** A mistake in a file under `content/`. `location` is `file:line`. */
export class ContentError extends Error {
  constructor(location: string, reason: string) {
    super(`${location}: ${reason}`);
  }
}

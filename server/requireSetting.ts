import { HTTPException } from 'hono/http-exception';
import type { Settings } from './settingsSchema';

/** Ends the request with status 503 when the variable `name` is not set. */
export function requireSetting(settings: Settings, name: Extract<keyof Settings, `${string}_URL`>): string {
  const value = settings[name];
  if (value === undefined) {
    throw new HTTPException(503, { message: `${name} is not set.` });
  }
  return value;
}

// IDs only need to be unique on one device, and Hermes has no `crypto`.
import { nanoid } from 'nanoid/non-secure';

export function createId(): string {
  return nanoid();
}

import { v4 } from 'uuid';
import { getRandomValues } from '~/device/random';

/** A browser has no `randomUUID` without HTTPS, as when a phone opens a sandbox across the room. */
export function newRequestId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}

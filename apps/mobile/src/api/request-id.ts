import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** A browser has no `randomUUID` without HTTPS, as when a phone opens a sandbox across the room. */
export function newRequestId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}

import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain. The page runs only its own scripts, and a token alone moves nothing without the PIN. */
export const secrets: StateStorage = localStorage;

import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { secrets } from '~/device/secrets';

interface Session {
  token?: string;
  refreshToken?: string;
  /** Survives signing out, so that this device stays known. */
  deviceKey?: string;
}

export const useSession = create<Session>()(
  persist((): Session => ({}), { name: 'session', storage: createJSONStorage(() => secrets) }),
);

export function useSignedIn(): boolean {
  return useSession(({ token }) => token !== undefined);
}

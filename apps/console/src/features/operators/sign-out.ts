import { useEffect } from 'react';
import { api, forgetSession, useSession } from '~/api/client';

const IDLE_MS = 30 * 60_000;
const CHECK_MS = 10_000;
const ACTIVITY = ['pointerdown', 'keydown', 'wheel', 'submit'];
/** In storage, so that work in one tab counts for all, and a browser that was closed is found idle when it opens. */
const ACTIVE_AT = 'operator active at';

export function signOut(): void {
  api.post('/operator/sign-out').then(forgetSession, forgetSession);
}

/** The console polls, so only it can tell that nobody is at the desk. */
export function useIdleSignOut(): void {
  useEffect(() => {
    function check(): void {
      const idleMs = Date.now() - Number(localStorage.getItem(ACTIVE_AT) ?? Date.now());
      if (idleMs > IDLE_MS && useSession.getState().token) signOut();
    }
    function noteActivity(): void {
      check();
      localStorage.setItem(ACTIVE_AT, String(Date.now()));
    }
    const listening = new AbortController();
    for (const event of ACTIVITY)
      addEventListener(event, noteActivity, { signal: listening.signal, capture: true, passive: true });
    const timer = setInterval(check, CHECK_MS);
    check();
    return () => {
      listening.abort();
      clearInterval(timer);
    };
  }, []);
}

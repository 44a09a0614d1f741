const HOME = /^\/app\/?$/;
const LOOK_AGAIN_MS = 100;

function changeOver(registration: ServiceWorkerRegistration | undefined): void {
  registration?.waiting?.postMessage({ type: 'SKIP_WAITING' });
}

/**
 * An installed copy can stay open for weeks, so it fetches a new release whenever it is brought back. The running one
 * keeps its own files until it starts again or is put away on Home: elsewhere the customer may be fetching an SMS code.
 */
export async function keepOfflineCopy(): Promise<void> {
  const { serviceWorker } = navigator;
  // There is none without HTTPS.
  if (__DEV__ || !serviceWorker) return;

  // The browser can take minutes to change over, and another tab can ask for it, so a form may be open by then.
  let typedOn: string | undefined;
  document.addEventListener('input', () => {
    typedOn = location.pathname;
  });
  function reloadAfterForm(): void {
    if (typedOn === location.pathname) setTimeout(reloadAfterForm, LOOK_AGAIN_MS);
    else location.reload();
  }

  let installed = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (installed) reloadAfterForm();
    installed = true;
  });
  changeOver(await serviceWorker.getRegistration());

  // The worker fetches the whole build, so it waits until the first screen has all that it needs.
  await document.fonts.ready;
  const registration = await serviceWorker.register('/app/service-worker.js');
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') registration.update().catch(console.warn);
    else if (HOME.test(location.pathname)) changeOver(registration);
  });
}

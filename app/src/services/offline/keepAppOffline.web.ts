/** Leaves the network to the first screen before the whole app is fetched. */
const HEAD_START_MS = 1500;

/** Installs the service worker that lets the web app open with no signal, and asks the browser not to evict its data. */
export function keepAppOffline(): void {
  if (!('serviceWorker' in navigator)) return;
  setTimeout(() => {
    Promise.all([navigator.serviceWorker.register('/service-worker.js'), navigator.storage.persist()]).catch(
      reportError,
    );
  }, HEAD_START_MS);
}

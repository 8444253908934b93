/* global self */
// Runs in the service worker, which is where a browser reports a tap on a notification.
self.addEventListener('notificationclick', (event) => {
  async function openApp() {
    const [page] = await self.clients.matchAll({ type: 'window' });
    if (!page) return self.clients.openWindow('/');
    page.postMessage({ opens: event.notification.data });
    return page.focus();
  }
  event.notification.close();
  event.waitUntil(openApp());
});

import type { Destination, PushPermission, PushService } from './types';

/** Both are missing over plain HTTP, and the first on an iPhone until the app is added to the Home Screen. */
const isAvailable = (): boolean => 'Notification' in window && 'serviceWorker' in navigator;

function currentPermission(): PushPermission {
  if (!isAvailable()) return 'unavailable';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export function createPushService(): PushService {
  const listeners = new Set<(destination: Destination) => void>();
  const open = (destination: Destination): void => listeners.forEach((listener) => listener(destination));

  if (isAvailable()) {
    navigator.serviceWorker.addEventListener('message', ({ data }: MessageEvent<{ opens?: Destination }>) => {
      if (data.opens) open(data.opens);
    });
  }

  return {
    permission: () => Promise.resolve(currentPermission()),
    async register() {
      if (isAvailable()) await Notification.requestPermission();
      return currentPermission();
    },
    async schedule({ id, title, body, opens }) {
      if (currentPermission() !== 'granted') return;
      const options = { tag: id, body, data: opens, icon: '/icon-192.png' };
      // Phone browsers show notifications only through the service worker.
      const registration = await navigator.serviceWorker.getRegistration();
      if (registration?.active) return registration.showNotification(title, options);
      new Notification(title, options).onclick = () => open(opens);
    },
    receive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

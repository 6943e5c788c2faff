import { Workbox } from 'workbox-window';

const UPDATE_CHECK_INTERVAL_MS = 60 * 60 * 1000;

export function enableOfflineSupport(onUpdateReady: (applyUpdate: () => void) => void): void {
  // Without persistent storage, the browser may evict the database when the disk runs low.
  void navigator.storage.persist();
  // The development server has no service worker, and private windows may not support one.
  if (__DEV__ || !('serviceWorker' in navigator)) return;

  const workbox = new Workbox('/sw.js');

  async function applyUpdate(): Promise<void> {
    const registration = await navigator.serviceWorker.ready;
    // Another tab may already have activated the new version.
    if (!registration.waiting) return window.location.reload();
    workbox.addEventListener('controlling', () => window.location.reload());
    workbox.messageSkipWaiting();
  }

  workbox.addEventListener('waiting', () => onUpdateReady(() => void applyUpdate()));
  workbox.register().catch(console.warn);
  setInterval(() => workbox.update().catch(console.warn), UPDATE_CHECK_INTERVAL_MS);
}

import { Workbox } from 'workbox-window';
import { create } from 'zustand';
import type { AppUpdate } from './app-update.types';

const useNewVersion = create<{ switchOver?: () => void }>(() => ({}));

function install(): void {
  // Browsers offer service workers on HTTPS and localhost only.
  if (__DEV__ || !navigator.serviceWorker) return;
  const worker = new Workbox('/service-worker.js');
  const reload = (): void => location.reload();

  // Never by itself: a reload would take away what she is typing, here or in another tab.
  worker.addEventListener('waiting', () =>
    useNewVersion.setState({
      switchOver: () => {
        worker.addEventListener('controlling', reload);
        worker.messageSkipWaiting();
      },
    }),
  );
  worker.addEventListener(
    'controlling',
    ({ isUpdate }) => isUpdate && useNewVersion.setState({ switchOver: reload }),
  );

  // Both fail while offline; the next start or return tries again.
  Promise.allSettled([worker.register(), navigator.storage.persist()]);
  document.addEventListener(
    'visibilitychange',
    () => document.hidden || Promise.allSettled([worker.update()]),
  );
}

export const appUpdate: AppUpdate = { install, useSwitch: () => useNewVersion().switchOver };

/**
 * Prepares the web app for starting offline, and calls `onUpdateReady` when a new version has been
 * downloaded. A phone app is installed and updated by its store.
 */
export const enableOfflineSupport: (
  onUpdateReady: (applyUpdate: () => void) => void,
) => void = () => undefined;

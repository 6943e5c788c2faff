export function readPreference(key: string): string | null {
  return localStorage.getItem(key);
}

export function writePreference(key: string, value: string | null): void {
  if (value === null) localStorage.removeItem(key);
  else localStorage.setItem(key, value);
}

export function removePreferences(keyPrefix: string): void {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(keyPrefix)) localStorage.removeItem(key);
  }
}

export function subscribeToPreference(key: string, listener: () => void): () => void {
  function handleStorage(event: StorageEvent): void {
    if (event.key === key) listener();
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}

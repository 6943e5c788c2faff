export function readPreference(key: string): string | null {
  return localStorage.getItem(key);
}

export function writePreference(key: string, value: string | null): void {
  if (value === null) localStorage.removeItem(key);
  else localStorage.setItem(key, value);
}

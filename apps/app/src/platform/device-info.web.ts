/** User-agent tokens and their display names. A later token also occurs in earlier products. */
const BROWSERS = { Edg: 'Edge', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' };
const SYSTEMS = {
  iPhone: 'iPhone',
  iPad: 'iPad',
  Android: 'Android',
  Windows: 'Windows',
  Mac: 'Mac',
  Linux: 'Linux',
};

function findProductName(namesByToken: Record<string, string>): string | undefined {
  return Object.entries(namesByToken).find(([token]) => navigator.userAgent.includes(token))?.[1];
}

export function getDeviceName(): string {
  return [findProductName(BROWSERS) ?? 'Web', findProductName(SYSTEMS)].filter(Boolean).join(' · ');
}

export function getAppOrigin(): string | null {
  return window.location.origin;
}

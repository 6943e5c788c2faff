import { generateSW } from 'workbox-build';

const { count, size, warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  // The default excludes node_modules, which is part of the path of assets that come from packages.
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  swDest: 'dist/sw.js',
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(auth|sync|files)\//, /^\/health$/],
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`The service worker precaches ${count} files (${Math.round(size / 1024)} KiB).`);

import { generateSW } from 'workbox-build';
import { FONT_CACHE_NAME } from '../src/platform/pdf/worker-protocol';

const { count, size, warnings } = await generateSW({
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  // The default excludes node_modules, which is part of the path of assets that come from packages.
  // The CJK fonts are 14 MB, so they are cached on demand.
  globIgnores: ['metadata.json', '**/@fontsource-variable/**'],
  runtimeCaching: [
    { urlPattern: /\.woff2$/, handler: 'CacheFirst', options: { cacheName: FONT_CACHE_NAME } },
  ],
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

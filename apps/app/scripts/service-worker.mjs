// Adds to a built web app, whose folder is the argument, the worker that lets it open with no network.
import { join } from 'node:path'
import { generateSW } from 'workbox-build'

const folder = process.argv[2]

const { warnings } = await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*.{html,js,css,ttf,png,svg,webmanifest}'],
  // The fonts sit under a folder named node_modules, which is left out by default. Sentry needs a network anyway.
  globIgnores: ['**/sentry-*.js'],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
  swDest: join(folder, 'service-worker.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  // The page itself comes from the server whenever it answers, so that an upgrade is seen at once.
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request, url }) => request.mode === 'navigate' && !url.pathname.startsWith('/api/'),
      handler: async ({ request }) => {
        const kept = await caches.match('/index.html', { ignoreSearch: true })
        const fresh = fetch(request)
        if (!kept) return fresh
        const patience = new Promise((resolve) => setTimeout(resolve, 3000, kept))
        return Promise.race([
          fresh.then(
            (page) => (page.status < 500 ? page : kept),
            () => kept,
          ),
          patience,
        ])
      },
    },
  ],
})

// A file that it skips is only a warning, and would be a screen that fails offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'))

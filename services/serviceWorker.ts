// Bundled by itself, as /sw.js. It answers for the app's files and pages, never for the API.
import { cacheNames, clientsClaim, setCacheNameDetails } from 'workbox-core';
import {
  addRoute,
  createHandlerBoundToURL,
  precache,
  type PrecacheEntry,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NOT_A_PAGE } from '@/rules/pages';

/** Written in by the build. */
declare const RELEASE: { id: string; files: PrecacheEntry[]; entryPath: string };
/** TypeScript cannot have a worker's globals and a page's in one project. */
declare const self: {
  skipWaiting(): Promise<void>;
  registration: ServiceWorkerRegistration;
  clients: { matchAll(options: { includeUncontrolled: boolean }): Promise<unknown[]> };
  addEventListener(
    type: 'fetch',
    listener: (event: { request: Request; waitUntil(work: Promise<void>): void }) => void,
  ): void;
};

const PREFIX = 'coach';

// A new release takes over as soon as all its files are here. Each has a cache of its own, since a
// tab that still runs an older one may yet ask for its files, which the server no longer has.
setCacheNameDetails({ prefix: PREFIX, suffix: RELEASE.id });
void self.skipWaiting();
clientsClaim();

async function dropOtherReleases(): Promise<void> {
  const names = await caches.keys();
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  if (tabs.length > 1 || self.registration.installing || self.registration.waiting) return;
  const others = names.filter((name) => name.startsWith(PREFIX) && name !== cacheNames.precache);
  await Promise.all(others.map((name) => caches.delete(name)));
}

// The tab that asks for this file runs this release. If it is the only tab, no other is in use.
self.addEventListener('fetch', (event) => {
  if (event.request.url.endsWith(RELEASE.entryPath)) event.waitUntil(dropOtherReleases());
});

precache(RELEASE.files);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [NOT_A_PAGE] }),
);
addRoute();
// The files of an older release.
registerRoute(
  ({ url, sameOrigin }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);

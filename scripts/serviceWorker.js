const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { ROOT } = require('./project');
const { hashSources } = require('./sources');

/** Writes `sw.js` into a web build, with the list of that build's files. */
async function addServiceWorker(folder) {
  const { manifestEntries: files, warnings } = await require('workbox-build').getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Crash reports need a connection anyway.
    globIgnores: ['**/sentry-*.js', '**/*.map', 'metadata.json'],
    dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: 10_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  files.sort((one, other) => (one.url < other.url ? -1 : 1));
  // The page has the same name in every release. Should the server change release while a browser
  // is copying this one, the copy fails, where it would hold one's page and the other's scripts.
  const page = fs.readFileSync(path.join(folder, 'index.html'));
  files.find(({ url }) => url === 'index.html').integrity =
    `sha256-${createHash('sha256').update(page).digest('base64')}`;
  const release = {
    id: hashSources([], files).slice(0, 16),
    files,
    entryPath: `/${files.find(({ url }) => /\/entry-\w+\.js$/.test(url)).url}`,
  };
  await require('esbuild').build({
    absWorkingDir: ROOT,
    entryPoints: ['services/serviceWorker.ts'],
    outfile: path.join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    define: { RELEASE: JSON.stringify(release) },
  });
}

module.exports = { addServiceWorker };

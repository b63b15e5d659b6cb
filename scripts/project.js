const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

const ROOT = path.join(__dirname, '..');
const DIST = path.join(ROOT, 'dist');
const SERVER_FILE = path.join(DIST, 'server.cjs');

async function runExpo(args, { env, stdio = 'inherit' } = {}) {
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: ROOT,
    stdio,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
  });
  const stop = () => child.kill();
  process.once('SIGTERM', stop);
  const [code, signal] = await once(child, 'exit');
  process.off('SIGTERM', stop);
  if (code !== 0) throw new Error(`expo ${args[0]} ended with ${signal ?? `code ${code}`}.`);
}

/** A build needs no network or account. The dev server does: Expo Go on an iPhone checks its account. */
function exportApp(args, { env, stdio } = {}) {
  return runExpo(['export', ...args], { env: { EXPO_OFFLINE: '1', ...env }, stdio });
}

function exitOnFailure(work) {
  work.catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
}

module.exports = { ROOT, DIST, SERVER_FILE, runExpo, exportApp, exitOnFailure };

const { buildServer } = require('./build');
const { SERVER_FILE, exitOnFailure, runExpo } = require('./project');

async function serveToPhone() {
  process.env.HOST ||= '0.0.0.0';
  process.env.PORT ||= '4000';
  const expoOptions = process.argv.splice(2);
  await buildServer();
  require(SERVER_FILE);
  // Expo Go is the default; `--dev-client` opens a development build instead.
  await runExpo(['start', ...expoOptions], { env: { EXPO_PUBLIC_API_PORT: process.env.PORT } });
  // Expo takes Ctrl+C as a key, so the API would not otherwise hear of it.
  process.kill(process.pid, 'SIGTERM');
}

exitOnFailure(serveToPhone());

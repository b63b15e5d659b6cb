import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface Server {
  url: string;
  lines: string[];
}

/** Runs the build in `dist` on loopback, on a free port unless the settings name one. */
export async function launchServer(settings: Record<string, string>, dist = 'dist') {
  const child = spawn(process.execPath, [`${dist}/server.cjs`], {
    env: { NODE_ENV: 'production', PORT: '0', AUTH_REQUESTS_PER_MINUTE: '100000', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const lines: string[] = [];
  const [first] = await once(
    createInterface(child.stdout).on('line', (line) => lines.push(line)),
    'line',
  );
  const stop = async (signal?: NodeJS.Signals) => {
    child.kill(signal);
    await exited;
  };
  return { url: /http:\S+/.exec(first)![0], lines, stop };
}

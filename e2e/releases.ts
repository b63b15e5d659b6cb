import { cpSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { addServiceWorker } from '../scripts/serviceWorker';
import { filesUnder } from '../scripts/sources';
import { App, test as base } from './harness';
import { launchServer } from './server';

/** How the fingerprint of each script of the next release begins. */
export const NEXT = '0'.repeat(8);

/** A copy of the build on a server of its own, which keeps its address and data when restarted. */
export class Host {
  url = '';
  lines: string[] = [];
  private running?: Awaited<ReturnType<typeof launchServer>>;
  private readonly dist: string;
  readonly web: string;

  constructor(private readonly folder: string) {
    this.dist = path.join(folder, 'dist');
    this.web = path.join(this.dist, 'web');
    for (const name of ['server.cjs', 'web'])
      cpSync(path.join('dist', name), path.join(this.dist, name), { recursive: true });
  }

  async start() {
    const PORT = this.url ? new URL(this.url).port : '0';
    this.running = await launchServer({ PORT, DATA_DIR: this.folder }, this.dist);
    ({ url: this.url, lines: this.lines } = this.running);
  }

  async stop() {
    await this.running?.stop('SIGKILL');
  }

  /** Turns the copy into a release in which every script has another name. */
  async release() {
    const renamed = (text: string) => text.replace(/-[\da-f]{8}(?=[\da-f]{24}\.js)/g, `-${NEXT}`);
    for (const file of filesUnder(this.web) as string[]) {
      if (/\.gz$|sw\.js$/.test(file)) rmSync(file);
      else if (/\.(js|html)$/.test(file)) {
        writeFileSync(file, renamed(readFileSync(file, 'utf8')));
        renameSync(file, renamed(file));
      }
    }
    await addServiceWorker(this.web);
  }
}

export const test = base.extend<{ host: Host }>({
  serviceWorkers: 'allow',
  host: async ({ browserName }, provide, info) => {
    // Inside the project, where the server finds its libraries.
    const folder = info.outputPath(browserName);
    const host = new Host(folder);
    await host.start();
    await provide(host);
    await host.stop();
    rmSync(folder, { recursive: true });
  },
  app: ({ app, host }, provide) => provide(new App(app.page, host)),
});

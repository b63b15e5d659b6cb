import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { READ_TOGETHER, type Reading } from '@/rules/export/reading';
import { exportText } from '@/rules/export/text';
import type { Day } from '@/types/values';
import type { ThreadInput, ThreadOutput } from './readingThread';
import type { StoredAccount } from './storedAccount';

/** Fits the most purchases that an account holds, each at a merchant of its own. */
const THREAD_MEMORY = { maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 4 };
const LONGEST_READING_MS = 5 * 60_000;
/** JSON may begin with spaces. The compressor holds back a stream's first 10 bytes. */
const SIGN_OF_LIFE = ' '.repeat(10);
const SIGN_OF_LIFE_MS = 2000;

function startThread(today: Day): Worker {
  const options = { workerData: today, resourceLimits: THREAD_MEMORY };
  const isBundled = path.extname(__filename) !== '.ts';
  if (isBundled) return new Worker(__filename, options);
  const source = path.join(__dirname, 'readingThread.ts');
  return new Worker(source, { ...options, execArgv: ['--require', 'tsx/cjs'] });
}

function* parsed(pages: string[]): Iterable<unknown> {
  for (const page of pages) yield JSON.parse(page);
}

async function feed(thread: Worker, account: StoredAccount, signal: AbortSignal): Promise<void> {
  const send = (input: ThreadInput): void => thread.postMessage(input);
  for (const kind of READ_TOGETHER) {
    for await (const rows of account.rows(kind)) {
      signal.throwIfAborted();
      send({ kind, rows });
    }
  }
  send(null);
}

/**
 * Streams exports. What takes all of an account's purchases at once runs in a thread, where it
 * holds up no request, and for one account at a time, which bounds the memory.
 */
export class Exporter {
  private turn: Promise<unknown> = Promise.resolve();

  async *stream(
    account: StoredAccount,
    today: Day,
    now: number,
    abandoned: AbortSignal,
  ): AsyncIterable<string> {
    const reading = this.turn.then(() => this.read(account, today, abandoned));
    const isOver = Promise.allSettled([reading]).then(() => true);
    this.turn = isOver;
    // This keeps the app and any proxy from timing out.
    do yield SIGN_OF_LIFE;
    while (!(await Promise.race([isOver, sleep(SIGN_OF_LIFE_MS, false, { ref: false })])));
    yield* exportText(account, await reading, today, now);
  }

  private async read(account: StoredAccount, today: Day, signal: AbortSignal): Promise<Reading> {
    signal.throwIfAborted();
    const thread = startThread(today);
    const deadline = setTimeout(
      () => thread.emit('error', new RangeError('The export took too long')),
      LONGEST_READING_MS,
    );
    try {
      const [[output]] = await Promise.all([
        once(thread, 'message', { signal }) as Promise<[ThreadOutput]>,
        feed(thread, account, signal),
      ]);
      const lists = output.map(([name, pages]) => [name, parsed(pages)]);
      return Object.fromEntries(lists) as Reading;
    } finally {
      clearTimeout(deadline);
      // Unheard, an error from a thread that is being stopped would end the process.
      await thread.on('error', () => undefined).terminate();
    }
  }
}

import type { Change, PullAnswer } from '@/rules/wire';
import { ApiFailure, type Api } from '@/services/api';
import type { Device } from '@/services/device';
import type { QueuedWrite } from '@/services/storage/state';
import { pulled, pushed, serverRefilled } from './events';
import { HOLD_MS, isHeld, isUnsent, nextBatch, recordKey } from './queue';
import { lostRecords } from './restore';
import { downloadProgressed, syncDragged, syncEnded, type SyncOutcome } from './status';
import type { AppStore } from './types';

/** Long enough for a swipe and its tags to travel together. */
const AFTER_CHANGE_MS = 500;
const SLOW_MS = 2000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/** Sends the queue in order, then pulls. One sync runs at a time. */
export class Syncer {
  private running: Promise<SyncOutcome> | undefined;
  private following: Promise<SyncOutcome> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private timerIsSoon = false;
  private failures = 0;
  private isStopped = false;

  constructor(
    private readonly store: AppStore,
    private readonly api: Api,
    private readonly device: Device,
  ) {}

  /** After a change. A stream of changes does not keep putting it off. */
  soon(): void {
    if (this.timerIsSoon) return;
    this.after(AFTER_CHANGE_MS);
    this.timerIsSoon = true;
  }

  now(): Promise<SyncOutcome> {
    if (!this.running) {
      this.running = this.run().finally(() => (this.running = undefined));
      return this.running;
    }
    this.following ??= this.running.then(() => {
      this.following = undefined;
      return this.now();
    });
    return this.following;
  }

  /** Answers that arrive later are dropped. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private after(delay: number): void {
    clearTimeout(this.timer);
    if (this.isStopped) return;
    this.timer = setTimeout(() => {
      this.timerIsSoon = false;
      void this.now();
    }, delay);
  }

  private async run(): Promise<SyncOutcome> {
    let outcome: SyncOutcome = 'synced';
    const slow = setTimeout(() => this.store.dispatch(syncDragged()), SLOW_MS);
    try {
      await this.push();
      await this.pull();
    } catch (error) {
      const failure = error instanceof ApiFailure ? error : undefined;
      outcome = failure?.isOffline ? 'offline' : 'failed';
      if (outcome === 'failed' && !this.isStopped) {
        this.device.reportFailure(`sync_${failure?.code ?? 'failed'}`, error);
      }
    }
    clearTimeout(slow);
    if (this.isStopped) return 'failed';
    this.store.dispatch(syncEnded(outcome));
    this.failures = outcome === 'synced' ? 0 : this.failures + 1;
    if (!this.timerIsSoon) this.planNext();
    return outcome;
  }

  private planNext(): void {
    const now = this.device.now();
    const { queue } = this.store.getState().saved;
    const held = queue.find((write) => isHeld(write, now) && !write.isPinned);
    if (this.failures > 0) {
      this.after(Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), LONGEST_RETRY_MS));
    } else if (nextBatch(queue, now).length > 0) this.soon();
    else if (held) this.after((held.heldUntil ?? now + HOLD_MS) - now);
    else clearTimeout(this.timer);
  }

  private async push(): Promise<void> {
    while (!this.isStopped) {
      const writes = nextBatch(this.store.getState().saved.queue, this.device.now());
      if (writes.length === 0) return;
      const answer = await this.api.push(writes);
      if (this.isStopped) return;
      this.store.dispatch(pushed({ ...answer, writeIds: writes.map(({ writeId }) => writeId) }));
    }
  }

  private async pull(): Promise<void> {
    let since = this.store.getState().saved.cursor;
    let done = 0;
    while (!this.isStopped) {
      const answer = await this.api.pull(since, this.store.getState().saved.receipts);
      if (this.isStopped) return;
      if (answer.lostUpTo !== undefined) {
        await this.refill(answer.lostUpTo);
        return this.pull();
      }
      this.store.dispatch(pulled({ ...answer, since }));
      if (!answer.hasMore) return;
      done += answer.changes.length;
      this.store.dispatch(downloadProgressed({ done, total: done + answer.remaining }));
      since = answer.cursor;
    }
  }

  /** Sends what the server lost. Nothing is queued: if this is cut off, the next pull asks again. */
  private async refill(lostUpTo: number): Promise<void> {
    const onServer: Change[] = [];
    for (let page: PullAnswer | undefined; page?.hasMore !== false && !this.isStopped;) {
      page = await this.api.pull(page?.cursor ?? '');
      onServer.push(...page.changes);
    }
    const { tables, queue } = this.store.getState().saved;
    const setAside = new Set(queue.filter((write) => !isUnsent(write)).map(recordKey));
    let lost = lostRecords(tables, onServer, lostUpTo)
      .filter((record) => !setAside.has(recordKey(record)))
      .map((record): QueuedWrite => ({ ...record, writeId: this.device.newId(), order: 0 }));
    const refused: QueuedWrite[] = [];
    while (lost.length > 0 && !this.isStopped) {
      const writes = nextBatch(lost, this.device.now());
      for (const { writeId, reason } of (await this.api.push(writes)).rejected) {
        const write = lost.find((each) => each.writeId === writeId);
        if (write) refused.push({ ...write, rejection: reason });
      }
      lost = lost.slice(writes.length);
    }
    if (!this.isStopped) this.store.dispatch(serverRefilled({ refused }));
  }
}

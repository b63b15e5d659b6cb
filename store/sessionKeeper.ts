import { createApi, type Api, type ApiFailure } from '@/services/api';
import type { Device } from '@/services/device';
import { leaseDevice, type DeviceLease } from '@/services/session/lease';
import { forgetAwaitedCode } from '@/services/session/awaitedCode';
import { LoadFailure, loadSavedState, type LoadProblem } from '@/services/storage/load';
import { ENDED_KEY, readSession, SESSION_KEY, type KeptCopy } from '@/services/session/stored';
import type { Session } from '@/services/storage/state';
import { EndedSessions, ENDINGS, type Ending } from './endedSessions';
import type { AppStore } from './types';
import { openUserStore, type UserStore } from './userStore';

export const REVOKE_RETRY_MS = 30_000;

export type SignedOutReason = Exclude<Ending, 'signedOut'>;

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'failed'; problem: LoadProblem }
  | { phase: 'signedOut'; reason?: SignedOutReason }
  | { phase: 'ready'; userId: string; email: string; store: AppStore; device: Device };

interface Open extends UserStore {
  session: Session;
  api: Api;
  lease: DeviceLease;
}

const ignore = (): void => undefined;

/** Knows who is signed in, and opens and closes their store. Its steps run one after another. */
export class SessionKeeper {
  /** For the calls that need no token. */
  readonly api: Api;
  private readonly ended: EndedSessions;
  private state: SessionState = { phase: 'starting' };
  private copies: KeptCopy[] = [];
  private open: Open | undefined;
  private reason: SignedOutReason | undefined;
  private steps: Promise<unknown> = Promise.resolve();
  private stopListening: (() => void)[] | undefined;
  private revokeTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly device: Device) {
    this.api = createApi(device.connection);
    this.ended = new EndedSessions(device);
  }

  readonly getState = (): SessionState => this.state;
  readonly getCopies = (): KeptCopy[] => this.copies;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens what is stored. Called again after finding damage, it repairs what is still damaged. */
  start(): Promise<void> {
    const { events } = this.device;
    this.stopListening ??= [
      events.onWake(() => void this.revokeEnded()),
      events.onStorageChange((key, text) => this.followOtherTab(key, text)),
    ];
    return this.reopen();
  }

  /** Closes the store and keeps the session, as when the app is shut. */
  stop(): Promise<void> {
    for (const stop of this.stopListening ?? []) stop();
    this.stopListening = undefined;
    clearTimeout(this.revokeTimer);
    return this.inTurn(() => this.close());
  }

  async signIn(email: string, code: string): Promise<void> {
    const { token, userId } = await this.api.verifyCode(email, code);
    await forgetAwaitedCode(this.device.storage);
    await this.tend(() => this.ended.changeCopy(userId, () => undefined));
    // A copy of a deleted account must be gone before it could be offered as a stranded one.
    await this.revokeEnded();
    await this.device.secrets.setItem(SESSION_KEY, JSON.stringify({ userId, email, token }));
    await this.start();
  }

  /** The device's copy goes too, unless it holds writes that the server does not have. */
  async signOut(): Promise<void> {
    await this.end(this.open?.session, 'signedOut');
    await this.revokeEnded();
  }

  async deleteAccount(): Promise<void> {
    const { open } = this;
    await open?.api.deleteAccount();
    await this.end(open?.session, 'deleted');
  }

  removeCopy({ userId }: KeptCopy): Promise<void> {
    return this.tend(() => this.ended.wipeCopy(userId));
  }

  markAnnounced({ userId }: KeptCopy): Promise<void> {
    return this.tend(() => this.ended.changeCopy(userId, (it) => ({ ...it, isAnnounced: true })));
  }

  /** Also wipes the copies of accounts that have been deleted. Never rejects; it tries again. */
  async revokeEnded(): Promise<void> {
    try {
      for (const { tokenDigest } of await this.ended.all()) {
        const { isAccountDeleted } = await this.api.revoke(tokenDigest);
        await this.tend(() => this.ended.takeRevocation(tokenDigest, isAccountDeleted));
      }
    } catch {
      clearTimeout(this.revokeTimer);
      if (!this.stopListening) return;
      this.revokeTimer = setTimeout(() => void this.revokeEnded(), REVOKE_RETRY_MS);
    }
  }

  private end(session: Session | undefined, ending: Ending): Promise<void> {
    const { secrets } = this.device;
    return this.inTurn(async () => {
      // A late 401 for a session that has already ended must not end the one after it.
      if (!session || this.open?.session.token !== session.token) return;
      await this.changeOver(ending, async () => {
        // Other tabs hear this, and so know whether to wipe what they were still writing.
        await secrets.setItem(SESSION_KEY, ending).catch(ignore);
        await secrets.removeItem(SESSION_KEY);
      });
    });
  }

  private followOtherTab(key: string, text: string | null): void {
    if (key === SESSION_KEY) void this.reopen(ENDINGS.find((ending) => ending === text));
    if (key === ENDED_KEY) this.inTurn(() => this.readCopies()).catch(ignore);
  }

  private async reopen(ending?: Ending): Promise<void> {
    await this.inTurn(() => this.changeOver(ending));
    void this.revokeEnded();
  }

  /** Closes the open store, and opens whichever session is stored after that. */
  private async changeOver(ending?: Ending, dropToken?: () => Promise<void>): Promise<void> {
    const { secrets } = this.device;
    const repair = this.state.phase === 'failed' && this.state.problem === 'damaged';
    const left = this.open?.session;
    await this.close();
    try {
      if (left && ending) await this.leave(left, ending, dropToken);
      const [session] = await Promise.all([readSession(secrets), this.readCopies()]);
      if (session) await this.openFor(session, repair);
      else this.publish({ phase: 'signedOut', reason: this.reason });
    } catch (error) {
      const problem = error instanceof LoadFailure ? error.problem : 'unreadable';
      this.publish({ phase: 'failed', problem });
    }
  }

  private async leave(
    left: Session,
    ending: Ending,
    dropToken?: () => Promise<void>,
  ): Promise<void> {
    const stored = await readSession(this.device.secrets);
    const isOwn = dropToken && stored?.token === left.token;
    // Another tab has signed this user in again since, and is using the data.
    if (!isOwn && stored?.userId === left.userId) return;
    this.reason = ending === 'signedOut' ? undefined : ending;
    const ended = await this.ended.clearAfter(left, ending);
    const remember = async (): Promise<void> => ended && this.ended.remember(ended);
    await remember().catch(ignore);
    // The token goes last: after a kill in between, it is what lets the wipe be finished.
    if (isOwn) await dropToken();
    // Full storage has room only now. If it still has none, there is this one try.
    await remember().catch(() => ended && void this.api.revoke(ended.tokenDigest).catch(ignore));
  }

  private async openFor(session: Session, repair: boolean): Promise<void> {
    const { userId, email, token } = session;
    const onUnauthorized = ({ code }: ApiFailure): void =>
      void this.end(session, code === 'account_deleted' ? 'deleted' : 'expired');
    const api = createApi(this.device.connection, { token, onUnauthorized });
    const lease = leaseDevice(this.device);
    const { device } = lease;
    const loaded = await loadSavedState(device.storage, userId, repair);
    this.open = { ...(await openUserStore(device, api, userId, loaded)), session, api, lease };
    this.reason = undefined;
    this.publish({ phase: 'ready', userId, email, store: this.open.store, device });
  }

  private async close(): Promise<void> {
    const { open } = this;
    this.open = undefined;
    this.publish({ phase: 'starting' });
    await open?.close();
    await open?.lease.end();
  }

  private tend(change: () => Promise<void>): Promise<void> {
    return this.inTurn(() => change().then(() => this.readCopies()));
  }

  private async readCopies(): Promise<void> {
    this.copies = await this.ended.copies();
    this.publish(this.state);
  }

  private inTurn(step: () => Promise<void>): Promise<void> {
    const done = this.steps.then(step);
    this.steps = done.catch(ignore);
    return done;
  }

  private publish(state: SessionState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}

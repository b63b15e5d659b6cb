import { createApi, type Api, type ApiFailure } from '@/services/api';
import type { Device } from '@/services/device';
import { parseStored } from '@/services/storage/keyValue';
import { LoadFailure, loadSavedState, type LoadProblem } from '@/services/storage/load';
import { wipeUserData } from '@/services/storage/wipe';
import type { Session } from '@/services/storage/state';
import type { AppStore } from './types';
import { openUserStore, type UserStore } from './userStore';

const SESSION_KEY = 'coach.session';

export type SignedOutReason = 'expired' | 'deleted';

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'failed'; problem: LoadProblem }
  | { phase: 'signedOut'; reason?: SignedOutReason }
  | { phase: 'ready'; userId: string; email: string; store: AppStore };

interface Open extends UserStore {
  session: Session;
  api: Api;
}

function readSession(text: string | null): Session | undefined {
  const session = (parseStored(text) ?? {}) as Session;
  const isWhole = [session.userId, session.email, session.token].every(
    (part) => typeof part === 'string',
  );
  return isWhole ? session : undefined;
}

/** Knows who is signed in, and opens and closes their store. Its steps run one after another. */
export class SessionKeeper {
  /** For the calls that need no token. */
  readonly api: Api;
  private state: SessionState = { phase: 'starting' };
  private open: Open | undefined;
  private steps: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly device: Device) {
    this.api = createApi(device.connection);
    device.events.onStorageChange((key) => key === SESSION_KEY && void this.start());
  }

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens what is stored. Called again after finding damage, it repairs what is still damaged. */
  start(): Promise<void> {
    return this.inTurn(async () => {
      const repair = this.state.phase === 'failed' && this.state.problem === 'damaged';
      await this.close();
      try {
        const session = readSession(await this.device.secrets.getItem(SESSION_KEY));
        if (session) await this.openFor(session, repair);
        else this.publish({ phase: 'signedOut' });
      } catch (error) {
        this.publish({
          phase: 'failed',
          problem: error instanceof LoadFailure ? error.problem : 'unreadable',
        });
      }
    });
  }

  async signIn(email: string, code: string): Promise<void> {
    const { token, userId } = await this.api.verifyCode(email, code);
    await this.device.secrets.setItem(SESSION_KEY, JSON.stringify({ userId, email, token }));
    await this.start();
  }

  /** The device's copy goes too, unless it holds writes that the server does not have. */
  signOut(): Promise<void> {
    const { open } = this;
    // Offline, the token cannot be revoked; it is forgotten here and expires by itself.
    void open?.api.logOut().catch(() => undefined);
    return this.end(open?.session, { wipe: open?.store.getState().saved.queue.length === 0 });
  }

  async deleteAccount(): Promise<void> {
    const { open } = this;
    await open?.api.deleteAccount();
    await this.end(open?.session, { wipe: true, reason: 'deleted' });
  }

  /** Closes the store and keeps the session, as when the app is shut. */
  stop(): Promise<void> {
    return this.inTurn(() => this.close());
  }

  private async openFor(session: Session, repair: boolean): Promise<void> {
    const { userId, email, token } = session;
    const onUnauthorized = ({ code }: ApiFailure): void => {
      const isDeleted = code === 'account_deleted';
      void this.end(session, { wipe: isDeleted, reason: isDeleted ? 'deleted' : 'expired' });
    };
    const api = createApi(this.device.connection, { token, onUnauthorized });
    const loaded = await loadSavedState(this.device.storage, userId, repair);
    this.open = { ...(await openUserStore(this.device, api, userId, loaded)), session, api };
    this.publish({ phase: 'ready', userId, email, store: this.open.store });
  }

  private end(
    session: Session | undefined,
    { wipe, reason }: { wipe: boolean; reason?: SignedOutReason },
  ): Promise<void> {
    return this.inTurn(async () => {
      // A late 401 for a session that has already ended must not end the one after it.
      if (!session || this.open?.session !== session) return;
      await this.close();
      try {
        // The token goes last: after a kill in between, it is what lets the wipe be finished.
        if (wipe) await wipeUserData(this.device.storage, session.userId);
        await this.device.secrets.removeItem(SESSION_KEY);
        this.device.discardSavedFiles();
        this.publish({ phase: 'signedOut', reason });
      } catch {
        this.publish({ phase: 'failed', problem: 'unreadable' });
      }
    });
  }

  private async close(): Promise<void> {
    const { open } = this;
    this.open = undefined;
    this.publish({ phase: 'starting' });
    await open?.close();
  }

  private inTurn(step: () => Promise<void>): Promise<void> {
    const done = this.steps.then(step);
    this.steps = done.catch(() => undefined);
    return done;
  }

  private publish(state: SessionState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}

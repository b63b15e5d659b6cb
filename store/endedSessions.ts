import type { Device } from '@/services/device';
import {
  digestOf,
  readEnded,
  writeEnded,
  type EndedSession,
  type KeptCopy,
} from '@/services/session/stored';
import type { Session } from '@/services/storage/state';
import { holdsUnsent, wipeUserData } from '@/services/storage/wipe';

export const ENDINGS = ['signedOut', 'expired', 'deleted'] as const;
export type Ending = (typeof ENDINGS)[number];

/** What ended sessions leave on a device: tokens to revoke, and copies. Calls must not overlap. */
export class EndedSessions {
  constructor(private readonly device: Device) {}

  all(): Promise<EndedSession[]> {
    return readEnded(this.device.secrets);
  }

  async copies(): Promise<KeptCopy[]> {
    return (await this.all()).flatMap(({ copy }) => copy ?? []);
  }

  /** Wipes what should not stay after this ending, and gives what is left to remember. */
  async clearAfter(
    { userId, email, token }: Session,
    ending: Ending,
  ): Promise<EndedSession | undefined> {
    const { storage } = this.device;
    this.device.discardSavedFiles();
    if (ending === 'deleted') {
      await wipeUserData(storage, userId);
      await this.wipeAddress(await this.all(), email);
      return undefined;
    }
    const tokenDigest = digestOf(token);
    const hasUnsent = await holdsUnsent(storage, userId);
    // A server that has lost its data answers as if the session had expired.
    if (hasUnsent || ending === 'expired')
      return { tokenDigest, copy: { userId, email, hasUnsent } };
    await wipeUserData(storage, userId);
    return { tokenDigest };
  }

  remember(ended: EndedSession): Promise<void> {
    return this.change((all) => [
      ...all.filter((it) => it.tokenDigest !== ended.tokenDigest),
      ended,
    ]);
  }

  /** One with a copy is asked about again, in case its account is deleted later. */
  async takeRevocation(tokenDigest: string, isAccountDeleted: boolean): Promise<void> {
    const all = await this.all();
    const index = all.findIndex((ended) => ended.tokenDigest === tokenDigest);
    const copy = all[index]?.copy;
    // A later copy under that address belongs to an account made since.
    if (copy && isAccountDeleted) await this.wipeAddress(all.slice(0, index + 1), copy.email);
    await this.change((now) => now.filter((it) => it.copy || it.tokenDigest !== tokenDigest));
  }

  async wipeCopy(userId: string): Promise<void> {
    await wipeUserData(this.device.storage, userId);
    await this.changeCopy(userId, () => undefined);
  }

  changeCopy(userId: string, change: (copy: KeptCopy) => KeptCopy | undefined): Promise<void> {
    return this.change((all) =>
      all.map((it) => (it.copy?.userId === userId ? { ...it, copy: change(it.copy) } : it)),
    );
  }

  private async wipeAddress(among: EndedSession[], email: string): Promise<void> {
    for (const { copy } of among) if (copy?.email === email) await this.wipeCopy(copy.userId);
  }

  private async change(change: (all: EndedSession[]) => EndedSession[]): Promise<void> {
    const before = await this.all();
    const after = change(before);
    if (JSON.stringify(after) !== JSON.stringify(before))
      await writeEnded(this.device.secrets, after);
  }
}

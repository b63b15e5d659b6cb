import { useSyncExternalStore } from 'react';
import type { KeptCopy } from '@/services/session/stored';
import { useSessionKeeper } from './hooks';
import type { SessionState } from './sessionKeeper';

/** Copies under the signed-in address that belong to an account which the server no longer has. */
export function strandedAmong(copies: KeptCopy[], session: SessionState): KeptCopy[] {
  if (session.phase !== 'ready') return [];
  return copies.filter(({ email, userId }) => email === session.email && userId !== session.userId);
}

/** The addresses whose writes wait on this device for them to sign in. */
export function waitingAmong(copies: KeptCopy[]): string[] {
  return [
    ...new Set(
      copies
        .filter(({ hasUnsent, isAnnounced }) => hasUnsent && !isAnnounced)
        .map(({ email }) => email),
    ),
  ];
}

export function useKeptCopies(): { stranded: KeptCopy[]; waiting: string[] } {
  const keeper = useSessionKeeper();
  const copies = useSyncExternalStore(keeper.subscribe, keeper.getCopies);
  const session = useSyncExternalStore(keeper.subscribe, keeper.getState);
  return { stranded: strandedAmong(copies, session), waiting: waitingAmong(copies) };
}

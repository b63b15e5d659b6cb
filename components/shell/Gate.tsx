import type { Store } from '@reduxjs/toolkit';
import { hide as hideSplash } from 'expo-splash-screen';
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Provider } from 'react-redux';
import { StandingWarningContext } from '@/components/ui/Notice';
import { common } from '@/constants/copy/common';
import { shellCopy } from '@/constants/copy/shell';
import { device as ownDevice, type Device } from '@/services/device';
import { offlineStart } from '@/services/offlineStart';
import { followClock } from '@/store/clock';
import { SessionContext, useAppSelector, useAppStore } from '@/store/hooks';
import { useKeptCopies } from '@/store/keptCopies';
import { keepReminders } from '@/store/reminderKeeper';
import { selectStage } from '@/store/selectors/settings';
import { SessionKeeper, type SignedOutReason } from '@/store/sessionKeeper';
import { hideToast, showToast } from '@/utils/toast';
import { FirstSync } from './FirstSync';
import { StrandedNews } from './StrandedNews';
import { Trouble } from './Trouble';

interface Props {
  SignIn: ComponentType<{ reason?: SignedOutReason }>;
  onboarding: ReactNode;
  children: ReactNode;
}

function SignedIn({
  userId,
  device,
  onboarding,
  children,
}: Omit<Props, 'SignIn'> & { userId: string; device: Device }): ReactElement {
  const store = useAppStore();
  const stage = useAppSelector(selectStage);
  const isSavingBroken = useAppSelector((state) => state.status.isSavingBroken);
  const [hasReadNews, setHasReadNews] = useState(false);
  const news = useKeptCopies().stranded.find(({ isAnnounced }) => !isAnnounced && !hasReadNews);
  useEffect(() => offlineStart.keepStorage(), []);
  useEffect(() => followClock(store, device), [store, device]);
  useEffect(() => {
    const stop = keepReminders(store, device, userId, (texts) =>
      showToast(texts.join('\n'), { action: { label: common.ok }, lasts: 'untilDismissed' }),
    );
    return () => {
      stop();
      // A toast can name a purchase, which the next user must not see.
      hideToast();
    };
  }, [store, device, userId]);
  return (
    <StandingWarningContext value={isSavingBroken ? shellCopy.savingBroken : undefined}>
      {news ? (
        <StrandedNews kept={news} onRead={() => setHasReadNews(true)} />
      ) : (
        { app: children, onboarding, firstSync: <FirstSync /> }[stage]
      )}
    </StandingWarningContext>
  );
}

/** Shows what must come before the app in its place, so that any address opens once it is done. */
export function Gate({ SignIn, ...screens }: Props): ReactElement {
  const [keeper] = useState(() => new SessionKeeper(ownDevice));
  const session = useSyncExternalStore(keeper.subscribe, keeper.getState);
  useEffect(() => {
    void keeper.start();
    return () => void keeper.stop();
  }, [keeper]);
  useEffect(() => {
    if (session.phase !== 'starting') hideSplash();
  }, [session.phase]);

  return (
    <SessionContext value={keeper}>
      {session.phase === 'failed' && (
        <Trouble {...shellCopy.loadProblems[session.problem]} onPress={() => void keeper.start()} />
      )}
      {session.phase === 'signedOut' && <SignIn reason={session.reason} />}
      {session.phase === 'ready' && (
        <Provider key={session.userId} store={session.store as Store}>
          <SignedIn userId={session.userId} device={session.device} {...screens} />
        </Provider>
      )}
    </SessionContext>
  );
}

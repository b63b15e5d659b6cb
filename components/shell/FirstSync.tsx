import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/Marks';
import { Spinner } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { shellCopy } from '@/constants/copy/shell';
import { syncCopy } from '@/constants/copy/sync';
import { syncNow } from '@/store/actions/online';
import { useAppDispatch, useAppSelector, useSessionKeeper } from '@/store/hooks';
import { Trouble } from './Trouble';

const copy = shellCopy.firstSync;

export function FirstSync(): ReactElement {
  const dispatch = useAppDispatch();
  const keeper = useSessionKeeper();
  const { syncOutcome, download } = useAppSelector((state) => state.status);
  if (!download && (syncOutcome === 'offline' || syncOutcome === 'failed')) {
    return (
      <Trouble
        title={syncOutcome === 'offline' ? common.offline : copy.failedTitle}
        body={copy.offlineBody}
        onPress={() => void dispatch(syncNow())}
      >
        <Button kind="plain" label={copy.signOut} onPress={() => void keeper.signOut()} />
      </Trouble>
    );
  }
  return (
    <Screen kind="bare" title={copy.title}>
      {download ? (
        <>
          <ProgressBar label={copy.title} share={download.done / download.total} />
          <Text color="textMuted">{syncCopy.download(download.done, download.total)}</Text>
        </>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}

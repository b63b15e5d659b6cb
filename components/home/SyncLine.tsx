import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { syncCopy as copy } from '@/constants/copy/sync';
import { syncNow } from '@/store/actions/online';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsPartial, selectRejected, selectUnsentCount } from '@/store/selectors/sync';
import type { RootState } from '@/store/types';
import { dotted } from '@/utils/format/dotted';

/** Empty during an ordinary sync, which is over too soon to be worth moving the page for. */
function lineOf(state: RootState): string {
  const { syncOutcome, download, isSyncSlow } = state.status;
  if (download) return copy.download(download.done, download.total);
  const trouble = { offline: common.offline, failed: copy.failed, synced: '' }[
    syncOutcome ?? 'synced'
  ];
  const unsent = trouble || isSyncSlow ? selectUnsentCount(state) : 0;
  return dotted(trouble, unsent > 0 && copy.unsent(unsent));
}

export function SyncLine(): ReactElement {
  const dispatch = useAppDispatch();
  const line = useAppSelector(lineOf);
  const isOffline = useAppSelector((state) => state.status.syncOutcome === 'offline');
  const isCutShort = useAppSelector((state) => selectIsPartial(state) && !state.status.download);
  const rejected = useAppSelector((state) => selectRejected(state).length);
  return (
    <>
      {line !== '' && (
        <Row>
          <Icon name={isOffline ? 'CloudOff' : 'RefreshCw'} size={16} />
          <Text testID="sync-line" variant="caption" color="textMuted">
            {line}
          </Text>
        </Row>
      )}
      {isCutShort && (
        <Notice
          text={copy.partial}
          action={{ label: common.retry, onPress: () => void dispatch(syncNow()) }}
        />
      )}
      {rejected > 0 && (
        <Notice
          text={copy.rejected(rejected)}
          action={{ label: copy.review, onPress: () => router.navigate('/settings') }}
        />
      )}
    </>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { syncCopy as copy } from '@/constants/copy/sync';
import { useAppSelector } from '@/store/hooks';
import { selectRejected, selectUnsentCount } from '@/store/selectors/sync';
import { dotted } from '@/utils/format/dotted';

export function SyncLine(): ReactElement {
  const outcome = useAppSelector((state) => state.status.syncOutcome);
  const download = useAppSelector((state) => state.status.download);
  const unsent = useAppSelector(selectUnsentCount);
  const rejected = useAppSelector((state) => selectRejected(state).length);
  const line = download
    ? copy.download(download.done, download.total)
    : dotted(
        outcome === 'offline' && common.offline,
        outcome === 'failed' && copy.failed,
        unsent > 0 && copy.unsent(unsent),
      );
  return (
    <>
      {rejected > 0 && (
        <Notice
          text={copy.rejected(rejected)}
          action={{ label: copy.review, onPress: () => router.navigate('/settings') }}
        />
      )}
      {line !== '' && (
        <Text testID="sync-line" variant="caption" color="textMuted" centered>
          {line}
        </Text>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { StrandedCopy } from '@/components/shared/StrandedCopy';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { strandedCopy as copy } from '@/constants/copy/stranded';
import type { KeptCopy } from '@/services/session/stored';
import { useSessionKeeper } from '@/store/hooks';

interface Props {
  kept: KeptCopy;
  onRead: () => void;
}

export function StrandedNews({ kept, onRead }: Props): ReactElement {
  const keeper = useSessionKeeper();
  const goOn = (): void => {
    // If storage refuses this, the user is told again at the next launch.
    keeper.markAnnounced(kept).catch(() => undefined);
    onRead();
  };
  return (
    <Screen kind="bare" title={copy.title}>
      <StrandedCopy kept={kept} />
      <Button kind="secondary" label={copy.later} onPress={goOn} />
      <Text variant="caption" color="textMuted" centered>
        {copy.laterNote}
      </Text>
    </Screen>
  );
}

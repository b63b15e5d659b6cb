import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { findingsCopy as copy } from '@/constants/copy/findings';
import { useAppSelector } from '@/store/hooks';
import { selectAllTimeFindings } from '@/store/selectors/insights';
import { useAfterPaint } from '@/utils/useAfterPaint';
import { FindingSummary } from './FindingSummary';

/** The strongest finding, if any. The first count of the whole history waits for the first paint. */
export const TopFinding = memo(function TopFinding(): ReactElement | null {
  const hasPainted = useAfterPaint(true, false);
  const finding = useAppSelector((state) => hasPainted && selectAllTimeFindings(state)[0]);
  if (!finding) return null;
  return (
    <Card>
      <Text variant="overline" color="textMuted" role="heading" aria-level={2}>
        {copy.top}
      </Text>
      <FindingSummary testID="home-finding" finding={finding} />
      <Button kind="secondary" label={copy.seeStep} onPress={() => router.navigate('/insights')} />
    </Card>
  );
});

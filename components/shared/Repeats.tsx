import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { purchasesCopy as copy } from '@/constants/copy/purchases';
import { hasUncountedRepeats } from '@/rules/purchases';
import type { Purchase } from '@/rules/records';
import { countRepeats } from '@/store/actions/purchases';
import { useAppDispatch } from '@/store/hooks';

/** Equal bank rows are merged, but two equal fares in a day are real. */
export function Repeats({ purchase }: { purchase: Purchase }): ReactElement | null {
  const dispatch = useAppDispatch();
  const count = purchase.repeats ?? 1;
  if (!hasUncountedRepeats(purchase)) return null;
  return (
    <Row spread>
      <Text variant="caption" color="textMuted">
        {copy.repeats(count)}
      </Text>
      <Button
        kind="secondary"
        label={copy.countRepeats(count)}
        onPress={() => dispatch(countRepeats(purchase.id))}
      />
    </Row>
  );
}

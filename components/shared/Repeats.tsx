import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { duplicatesCopy as copy } from '@/constants/copy/duplicates';
import type { Purchase } from '@/rules/records';
import { countRows } from '@/store/actions/twins';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUncountedRepeats } from '@/store/selectors/imports';

/** Equal bank rows are merged, but two equal fares in a day are real. */
export function Repeats({ purchase }: { purchase: Purchase }): ReactElement | null {
  const dispatch = useAppDispatch();
  const merged = useAppSelector((state) => selectUncountedRepeats(state, purchase.id));
  if (!merged?.repeats) return null;
  const { id, repeats } = merged;
  return (
    <Row spread>
      <Text variant="caption" color="textMuted">
        {copy.repeats(repeats)}
      </Text>
      <Button
        kind="secondary"
        label={copy.countRepeats(repeats)}
        onPress={() => dispatch(countRows(id, repeats))}
      />
    </Row>
  );
}

import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { duplicatesCopy as copy } from '@/constants/copy/duplicates';
import { SPACE } from '@/constants/theme';
import type { Purchase } from '@/rules/records';
import { joinTwins, splitTwins } from '@/store/actions/twins';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectBankTwin, selectPossibleTwin } from '@/store/selectors/imports';
import { selectToday } from '@/store/selectors/records';
import { dateText } from '@/utils/format/dates';

interface Props {
  purchase: Purchase;
  /** Leaves out the offer to split. */
  onlyAsks?: boolean;
  /** After "Same" the bank's purchase no longer shows, and this may be that one. */
  onAnswered?: () => void;
}

/** Asks whether a typed purchase and a bank row are one, or offers to split two that are. */
export function SamePurchase({ purchase, onlyAsks, onAnswered }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const joined = useAppSelector((state) => selectBankTwin(state, purchase.id));
  const possible = useAppSelector((state) => selectPossibleTwin(state, purchase.id));
  const other = onlyAsks ? possible : (joined ?? possible);
  if (!other) return null;

  const isTyped = purchase.source === 'manual';
  const date = dateText(other.date, today);
  const answer = (action: typeof joinTwins) => (): void => {
    dispatch(isTyped ? action(purchase.id, other.id) : action(other.id, purchase.id));
    onAnswered?.();
  };
  if (other === joined) {
    return (
      <Row spread>
        <Text variant="caption" color="textMuted">
          {copy.joined(other.bankText ?? other.merchant, date)}
        </Text>
        <Button kind="secondary" label={copy.split} onPress={answer(splitTwins)} />
      </Row>
    );
  }
  return (
    <Column gap={SPACE.tight} testID="same-purchase">
      <Text variant="caption" color="textMuted">
        {(isTyped ? copy.askOfBank : copy.askOfTyped)(other.merchant, date)}
      </Text>
      <Row>
        <Button grow kind="secondary" label={copy.same} onPress={answer(joinTwins)} />
        <Button grow kind="secondary" label={copy.different} onPress={answer(splitTwins)} />
      </Row>
    </Column>
  );
}

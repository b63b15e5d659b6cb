import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { Sheet, type CloseSheet } from '@/components/ui/Sheet';
import { common, MOOD_NAMES, TRIGGER_NAMES } from '@/constants/copy/common';
import { regretCopy as copy } from '@/constants/copy/purchases';
import type { Purchase } from '@/rules/records';
import { tagRegret } from '@/store/actions/purchases';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPurchase } from '@/store/selectors/purchases';
import { MOODS, TRIGGERS } from '@/types/vocabulary';
import { dotted } from '@/utils/format/dotted';
import { priceText } from '@/utils/format/prices';
import { tick } from '@/utils/platform/haptics';

interface Props {
  purchase: Purchase;
  /** Closes by itself once a mood and a trigger are chosen. */
  closesWhenFull?: boolean;
  /** Shown before the purchase's name, such as its place in a run of them. */
  note?: string;
  onUndo?: () => void;
  /** After Skip, Done or both chips, when that differs from being dismissed. */
  onFinished?: () => void;
  onClosed: () => void;
}

/** The regret is already stored, and each chip is stored as it is tapped, so any way out keeps all. */
export function RegretSheet({
  purchase: opened,
  closesWhenFull,
  note,
  onUndo,
  onFinished,
  onClosed,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const purchase = useAppSelector((state) => selectPurchase(state, opened.id)) ?? opened;
  const { mood, trigger } = purchase;

  const choose = (change: Pick<Purchase, 'mood' | 'trigger'>, close: CloseSheet): void => {
    tick();
    dispatch(tagRegret(purchase.id, change));
    const tags = { mood, trigger, ...change };
    if (closesWhenFull && tags.mood && tags.trigger) close(onFinished);
  };

  return (
    <Sheet
      testID="regret-sheet"
      title={copy.title}
      subtitle={dotted(note, priceText(purchase), purchase.merchant)}
      onClosed={onClosed}
    >
      {(close) => (
        <>
          <ChipGroup
            label={copy.mood}
            values={MOODS}
            names={MOOD_NAMES}
            tone="regret"
            chosen={mood}
            onChoose={(value) => choose({ mood: value === mood ? null : value }, close)}
          />
          <ChipGroup
            label={copy.trigger}
            values={TRIGGERS}
            names={TRIGGER_NAMES}
            tone="regret"
            chosen={trigger}
            onChoose={(value) => choose({ trigger: value === trigger ? null : value }, close)}
          />
          <Row wrap>
            {onUndo && (
              <Button kind="plain" icon="Undo2" label={common.undo} onPress={() => close(onUndo)} />
            )}
            {closesWhenFull && (
              <Button grow kind="secondary" label={common.skip} onPress={() => close(onFinished)} />
            )}
            <Button grow label={common.done} onPress={() => close(onFinished)} />
          </Row>
        </>
      )}
    </Sheet>
  );
}

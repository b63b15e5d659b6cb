import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { Sheet, type CloseSheet } from '@/components/ui/Sheet';
import { common, MOOD_NAMES, TRIGGER_NAMES } from '@/constants/copy/common';
import { regretCopy as copy } from '@/constants/copy/review';
import type { Purchase } from '@/rules/records';
import { tagRegret } from '@/store/actions/purchases';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPurchase } from '@/store/selectors/purchases';
import { MOODS, TRIGGERS } from '@/types/vocabulary';
import { dotted } from '@/utils/format/dotted';
import { priceText } from '@/utils/format/prices';
import { tick } from '@/utils/platform/haptics';
import { useNoteDraft } from './useNoteDraft';

interface Props {
  purchase: Purchase;
  /** Closes by itself once a mood and a trigger are chosen, unless a note is being added. */
  closesWhenFull?: boolean;
  /** Shown before the purchase's name, such as its place in a run of them. */
  note?: string;
  onUndo?: () => void;
  /** After Skip, Done or both chips, when that differs from being dismissed. */
  onFinished?: () => void;
  onClosed: () => void;
}

/** The regret is already stored, and the rest is stored as it is given, so any way out keeps all. */
export function RegretSheet({
  purchase: opened,
  closesWhenFull,
  note,
  onUndo,
  onClosed,
  onFinished = onClosed,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const purchase = useAppSelector((state) => selectPurchase(state, opened.id)) ?? opened;
  const { mood, trigger } = purchase;
  const { save, ...draft } = useNoteDraft(purchase);
  const [noteCall, callNote] = useState<object>();
  const closesItself = closesWhenFull && !noteCall;

  const savingNote = (next: () => void) => (): void => {
    save();
    next();
  };
  const finish = (close: CloseSheet): void =>
    draft.error ? callNote({}) : close(savingNote(onFinished));
  const choose = (change: Pick<Purchase, 'mood' | 'trigger'>, close: CloseSheet): void => {
    tick();
    dispatch(tagRegret(purchase.id, change));
    const tags = { mood, trigger, ...change };
    if (closesItself && tags.mood && tags.trigger) close(onFinished, { byItself: true });
  };

  return (
    <Sheet
      testID="regret-sheet"
      title={copy.title}
      subtitle={dotted(note, priceText(purchase), purchase.merchant)}
      // In the header, where the keyboard cannot cover it.
      action={(close) =>
        !closesItself && <Button label={common.done} onPress={() => finish(close)} />
      }
      onClosed={savingNote(onClosed)}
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
          {noteCall ? (
            <Field
              testID="regret-note"
              label={copy.note}
              placeholder={copy.noteExample}
              multiline
              call={noteCall}
              {...draft}
            />
          ) : (
            <Row wrap>
              {onUndo && (
                <Button
                  kind="plain"
                  icon="Undo2"
                  label={common.undo}
                  onPress={() => close(onUndo)}
                />
              )}
              <Button grow kind="secondary" label={copy.addNote} onPress={() => callNote({})} />
              {closesItself && (
                <Button grow kind="secondary" label={common.skip} onPress={() => finish(close)} />
              )}
            </Row>
          )}
        </>
      )}
    </Sheet>
  );
}

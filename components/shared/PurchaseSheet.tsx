import { usePathname } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SheetWindow } from '@/components/ui/SheetWindow';
import { Switcher } from '@/components/ui/Switcher';
import { Text } from '@/components/ui/Text';
import { common, RATING_NAMES } from '@/constants/copy/common';
import { merchantCopy } from '@/constants/copy/merchants';
import { purchasesCopy as copy } from '@/constants/copy/purchases';
import type { Purchase } from '@/rules/records';
import { ratePurchase } from '@/store/actions/purchases';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectAccountName, selectPurchase } from '@/store/selectors/purchases';
import { selectToday } from '@/store/selectors/records';
import type { Rating } from '@/types/vocabulary';
import { dateText, whenText } from '@/utils/format/dates';
import { dotted } from '@/utils/format/dotted';
import { priceText } from '@/utils/format/prices';
import { openMerchant, openPurchaseEditor } from '@/utils/navigation';
import { deletePurchase } from './deletePurchase';
import { tagsText } from './PurchaseRow';
import { RegretSheet } from './RegretSheet';
import { Repeats } from './Repeats';
import { SamePurchase } from './SamePurchase';
import { VERDICTS } from './verdicts';

interface Props {
  purchase: Purchase;
  onClosed: () => void;
}

function DetailsSheet({
  purchase: opened,
  onTag,
  onClosed,
}: Props & { onTag: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const purchase = useAppSelector((state) => selectPurchase(state, opened.id)) ?? opened;
  const account = useAppSelector((state) => selectAccountName(state, purchase.accountId));
  const isOnMerchantPage = usePathname().startsWith('/merchant/');
  const leaveTo = (next: () => void) => (): void => {
    onClosed();
    next();
  };
  return (
    <Sheet
      title={purchase.merchant}
      subtitle={dotted(
        priceText(purchase),
        whenText(purchase.date, purchase.time, today),
        account,
        purchase.demo && common.demo,
      )}
      onClosed={onClosed}
      action={(close) => <Button kind="plain" label={common.done} onPress={() => close()} />}
    >
      {(close) => (
        <>
          {Boolean(purchase.note) && <Text>{purchase.note}</Text>}
          {purchase.bankText && (
            <Text variant="caption" color="textMuted">
              {copy.bankText(purchase.bankText)}
            </Text>
          )}
          {purchase.refundedOn && (
            <Text variant="caption" color="textMuted">
              {copy.refundedOn(dateText(purchase.refundedOn, today))}
            </Text>
          )}
          <Repeats purchase={purchase} />
          <SamePurchase purchase={purchase} onAnswered={() => close()} />
          <Switcher<Rating>
            label={copy.rating}
            values={VERDICTS}
            names={RATING_NAMES}
            chosen={purchase.rating}
            onChoose={(rating) => {
              if (rating !== purchase.rating) dispatch(ratePurchase(purchase.id, rating));
              if (rating === 'regret') close(onTag);
            }}
          />
          {purchase.rating === 'regret' && (
            <ListRow
              label={copy.tags}
              note={tagsText(purchase) || copy.noTags}
              onPress={() => close(onTag)}
            />
          )}
          {!isOnMerchantPage && (
            <ListRow
              label={merchantCopy.open}
              note={merchantCopy.openNote}
              onPress={() => close(leaveTo(() => openMerchant(purchase.id)))}
            />
          )}
          <Row wrap>
            <Button
              grow
              kind="secondary"
              icon="Pencil"
              label={common.edit}
              onPress={() => close(leaveTo(() => openPurchaseEditor(purchase.id)))}
            />
            <Button
              grow
              kind="danger"
              label={common.delete}
              onPress={() => close(leaveTo(() => dispatch(deletePurchase(purchase))))}
            />
          </Row>
        </>
      )}
    </Sheet>
  );
}

/** One purchase from a list: re-rate it, tag it, edit it or delete it. */
export function PurchaseSheet(props: Props): ReactElement {
  const [isTagging, setIsTagging] = useState(false);
  return (
    <SheetWindow>
      {isTagging ? (
        <RegretSheet {...props} />
      ) : (
        <DetailsSheet {...props} onTag={() => setIsTagging(true)} />
      )}
    </SheetWindow>
  );
}

import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CategoryTile } from '@/components/ui/CategoryTile';
import { IconTile } from '@/components/ui/Marks';
import { Text } from '@/components/ui/Text';
import { CATEGORY_NAMES, common } from '@/constants/copy/common';
import { purchasesCopy } from '@/constants/copy/purchases';
import { reviewCopy as copy } from '@/constants/copy/review';
import { TEXT_STEPS } from '@/constants/theme';
import type { Purchase } from '@/rules/records';
import { useAppSelector } from '@/store/hooks';
import { selectAccountName, selectPurchase } from '@/store/selectors/purchases';
import { selectToday } from '@/store/selectors/records';
import type { Tip } from '@/types/content';
import { whenText } from '@/utils/format/dates';
import { dotted } from '@/utils/format/dotted';
import { priceText } from '@/utils/format/prices';

const LONG_NAME = 36;
const LONG_PRICE = 10;
const TILE_SIZE = 56;
const SHOWN = [
  'merchant',
  'amountMinor',
  'currency',
  'date',
  'time',
  'category',
  'accountId',
  'note',
  'demo',
  'countedRepeats',
] as const;

/** A rating changes nothing on the card, so it need not be rendered again as it leaves. */
function looksTheSame(a: Purchase, b: Purchase): boolean {
  return SHOWN.every((field) => a[field] === b[field]);
}

export function PurchaseFace({ purchase: dealt }: { purchase: Purchase }): ReactElement {
  const today = useAppSelector(selectToday);
  const purchase = useAppSelector(
    (state) => selectPurchase(state, dealt.id) ?? dealt,
    looksTheSame,
  );
  const account = useAppSelector((state) => selectAccountName(state, purchase.accountId));
  const { merchant, category, note, demo, countedRepeats } = purchase;
  const price = priceText(purchase);
  return (
    <>
      <CategoryTile category={category} size={TILE_SIZE} />
      <Text
        variant={merchant.length > LONG_NAME ? 'amount' : 'subtitle'}
        centered
        maxFontSizeMultiplier={TEXT_STEPS.subtitle.cap}
        style={[styles.line, styles.apart]}
      >
        {merchant}
      </Text>
      <Text variant={price.length > LONG_PRICE ? 'figure' : 'hero'} centered style={styles.line}>
        {price}
      </Text>
      <Text variant="label" centered style={styles.line}>
        {whenText(purchase.date, purchase.time, today)}
      </Text>
      <Text variant="label" color="textMuted" centered style={styles.line}>
        {dotted(
          CATEGORY_NAMES[category],
          account,
          demo && common.demo,
          countedRepeats ? purchasesCopy.countedRepeats(countedRepeats) : null,
        )}
      </Text>
      {Boolean(note) && (
        <Text
          variant="caption"
          color="textMuted"
          centered
          numberOfLines={3}
          maxFontSizeMultiplier={TEXT_STEPS.label.cap}
          style={[styles.line, styles.apart]}
        >
          {note}
        </Text>
      )}
    </>
  );
}

export function TipFace({ tip }: { tip: Tip }): ReactElement {
  return (
    <>
      <IconTile icon="Lightbulb" tone="accent" size={TILE_SIZE} />
      <Text variant="overline" color="accent" style={styles.apart}>
        {copy.tip}
      </Text>
      <Text variant="subtitle" centered style={styles.line}>
        {tip.title}
      </Text>
      <Text
        color="textMuted"
        centered
        maxFontSizeMultiplier={TEXT_STEPS.label.cap}
        style={styles.line}
      >
        {tip.body}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // A name without spaces has to break too.
  line: { flexShrink: 0, maxWidth: '100%' },
  apart: { marginTop: 6 },
});

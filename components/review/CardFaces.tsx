import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryTile } from '@/components/ui/CategoryTile';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CATEGORY_NAMES, common } from '@/constants/copy/common';
import { purchasesCopy } from '@/constants/copy/purchases';
import { reviewCopy as copy } from '@/constants/copy/review';
import { useAppSelector } from '@/store/hooks';
import { selectAccountName, selectPurchase } from '@/store/selectors/purchases';
import { selectToday } from '@/store/selectors/records';
import type { Tip } from '@/types/content';
import type { Purchase } from '@/types/records';
import { dotted, priceText, whenText } from '@/utils/format';

const LONG_NAME = 22;
const VERY_LONG_NAME = 48;
const LONG_PRICE = 10;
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
  const isLong = merchant.length > LONG_NAME;
  const isVeryLong = merchant.length > VERY_LONG_NAME;
  return (
    <>
      {!isVeryLong && (
        <View style={styles.tile}>
          <CategoryTile category={category} size={56} />
        </View>
      )}
      <Text
        variant={isVeryLong ? 'label' : isLong ? 'control' : 'subtitle'}
        centered
        style={styles.whole}
      >
        {merchant}
      </Text>
      <Text
        variant={isLong || price.length > LONG_PRICE ? 'figure' : 'hero'}
        centered
        style={styles.whole}
      >
        {price}
      </Text>
      <Text variant="label" centered style={styles.whole}>
        {whenText(purchase.date, purchase.time, today)}
      </Text>
      <Text variant="label" color="textMuted" centered style={styles.whole}>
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
          numberOfLines={isVeryLong ? 1 : 3}
          maxFontSizeMultiplier={1.5}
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
      <Icon name="Lightbulb" color="accent" size={28} />
      <Text variant="overline" color="accent">
        {copy.tip}
      </Text>
      <Text variant="subtitle" centered style={styles.whole}>
        {tip.title}
      </Text>
      <Text color="textMuted" centered maxFontSizeMultiplier={1.4}>
        {tip.body}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // With large text the tile and the note give way, and never the facts.
  tile: { flexShrink: 100, overflow: 'hidden', marginBottom: 4 },
  whole: { flexShrink: 0, maxWidth: '100%' },
});

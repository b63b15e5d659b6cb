import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VERDICTS } from '@/components/purchase/verdicts';
import { CategoryTile } from '@/components/ui/CategoryTile';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { CATEGORY_NAMES, common, RATING_NAMES } from '@/constants/copy/common';
import { purchasesCopy } from '@/constants/copy/purchases';
import { reviewCopy as copy } from '@/constants/copy/review';
import { SPACE } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';
import { selectAccountName, selectPurchase } from '@/store/selectors/purchases';
import { selectToday } from '@/store/selectors/records';
import type { Tip } from '@/types/content';
import type { Purchase } from '@/types/records';
import type { Verdict } from '@/types/vocabulary';
import { dotted, priceText, whenText } from '@/utils/format';

const LONG_NAME = 22;
const VERY_LONG_NAME = 48;
const LONG_PRICE = 10;
const RATING_ACTIONS = VERDICTS.map((name) => ({ name, label: RATING_NAMES[name] }));

interface Props {
  purchase: Purchase;
  isTop: boolean;
  /** Only the top card can be rated, so the others are not rendered again with the deck. */
  onRate?: (verdict: Verdict) => void;
}

export const PurchaseFace = memo(function PurchaseFace({
  purchase: dealt,
  isTop,
  onRate,
}: Props): ReactElement {
  const today = useAppSelector(selectToday);
  const purchase = useAppSelector((state) => selectPurchase(state, dealt.id)) ?? dealt;
  const account = useAppSelector((state) => selectAccountName(state, purchase.accountId));
  const { merchant, category, note, demo, countedRepeats } = purchase;
  const price = priceText(purchase);
  const isLong = merchant.length > LONG_NAME;
  const isVeryLong = merchant.length > VERY_LONG_NAME;
  return (
    <View
      testID={isTop ? 'top-card' : undefined}
      accessible
      accessibilityHint={copy.cardHint}
      accessibilityActions={RATING_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const verdict = VERDICTS.find((name) => name === nativeEvent.actionName);
        if (verdict) onRate?.(verdict);
      }}
      style={styles.face}
    >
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
    </View>
  );
});

export function TipFace({ tip, isTop }: { tip: Tip; isTop: boolean }): ReactElement {
  return (
    <View testID={isTop ? 'tip-card' : undefined} accessible style={styles.face}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACE.inCard,
    overflow: 'hidden',
  },
  // With large text the tile and the note give way, and never the facts.
  tile: { flexShrink: 100, overflow: 'hidden', marginBottom: 4 },
  whole: { flexShrink: 0, maxWidth: '100%' },
});

import { memo, type ReactElement } from 'react';
import { CategoryTile } from '@/components/ui/CategoryTile';
import { Column } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import {
  CATEGORY_NAMES,
  common,
  MOOD_NAMES,
  RATING_NAMES,
  TRIGGER_NAMES,
} from '@/constants/copy/common';
import { purchasesCopy } from '@/constants/copy/purchases';
import { CORNERS, SPACE } from '@/constants/theme';
import type { Purchase } from '@/rules/records';
import { timeText } from '@/utils/format/dates';
import { dotted } from '@/utils/format/dotted';
import { priceText } from '@/utils/format/prices';
import { textWidth, themed } from '@/utils/theme';
import { VERDICT_LOOKS } from './verdicts';

export function tagsText({ mood, trigger }: Purchase): string {
  return dotted(mood && MOOD_NAMES[mood], trigger && TRIGGER_NAMES[trigger]);
}

export const PurchaseRow = memo(function PurchaseRow({
  purchase,
  onOpen,
}: {
  purchase: Purchase;
  onOpen: (purchase: Purchase) => void;
}): ReactElement {
  const styles = useStyles();
  const { category, merchant, rating, time, demo, refundedOn } = purchase;
  return (
    <Tappable testID="purchase-row" onPress={() => onOpen(purchase)} style={styles.row}>
      <CategoryTile category={category} />
      <Column gap={0} style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {merchant}
        </Text>
        <Text variant="caption" color="textMuted">
          {dotted(
            time && timeText(time),
            tagsText(purchase) || CATEGORY_NAMES[category],
            refundedOn && purchasesCopy.refunded,
            demo && common.demo,
          )}
        </Text>
      </Column>
      <Column gap={0} style={styles.end}>
        <Text
          variant="amount"
          color={refundedOn ? 'textMuted' : 'text'}
          style={Boolean(refundedOn) && styles.refunded}
        >
          {priceText(purchase)}
        </Text>
        <Text
          variant="label"
          color={rating === 'unrated' ? 'textMuted' : VERDICT_LOOKS[rating].tone}
        >
          {RATING_NAMES[rating]}
        </Text>
      </Column>
    </Tappable>
  );
});

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.gap,
    padding: SPACE.gap,
    marginBottom: 6,
    borderRadius: CORNERS.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  // Where the words would be squeezed, the amount moves under them.
  words: { flexGrow: 1, flexBasis: textWidth(88) },
  end: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
  refunded: { textDecorationLine: 'line-through' },
}));

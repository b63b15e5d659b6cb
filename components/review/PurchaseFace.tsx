import { memo, useMemo, type ReactElement } from 'react';
import { Repeats } from '@/components/shared/Repeats';
import { SamePurchase } from '@/components/shared/SamePurchase';
import { RoundButton } from '@/components/ui/Button';
import { CategoryTile } from '@/components/ui/CategoryTile';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Badge } from '@/components/ui/Marks';
import { Tappable } from '@/components/ui/Tappable';
import { Text, type TextVariant } from '@/components/ui/Text';
import { CATEGORY_NAMES, common } from '@/constants/copy/common';
import { purchasesCopy } from '@/constants/copy/purchases';
import { reviewCopy as copy } from '@/constants/copy/review';
import { SPACE, TEXT_STEPS, TOUCH_TARGET } from '@/constants/theme';
import type { CardFacts } from '@/rules/cardFacts';
import { monthStart } from '@/rules/days';
import type { ShownPurchase } from '@/rules/merchants/shown';
import { showSheet } from '@/store/actions/review';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { selectPossibleTwin, selectUncountedRepeats } from '@/store/selectors/imports';
import { selectAccountName } from '@/store/selectors/purchases';
import { selectToday } from '@/store/selectors/records';
import { selectCardFacts } from '@/store/selectors/review';
import type { Day } from '@/types/values';
import { monthName, whenText } from '@/utils/format/dates';
import { dotted } from '@/utils/format/dotted';
import { priceText } from '@/utils/format/prices';
import { openMerchant } from '@/utils/navigation';
import { themed } from '@/utils/theme';
import { CardFront, CardText, useTopCard } from './CardFront';
import { useIsShort } from './useIsShort';

const LONG_NAME = 36;

function nameVariant({ length }: string, isShort: boolean): TextVariant {
  if (length <= LONG_NAME) return isShort ? 'subtitle' : 'title';
  return isShort ? 'control' : 'subtitle';
}

function factTexts({ placeInMonth: place, usual }: CardFacts, date: Day, today: Day): string[] {
  const inMonth =
    date >= monthStart(today) ? copy.placeThisMonth(place) : copy.placeIn(place, monthName(date));
  return [...(place > 1 ? [inMonth] : []), ...(usual ? [copy.usually(priceText(usual))] : [])];
}

function originText(purchase: ShownPurchase, account: string | undefined): string {
  const rows = purchase.countedRepeats ?? 1;
  return dotted(
    CATEGORY_NAMES[purchase.category],
    account,
    purchase.demo && common.demo,
    rows > 1 && purchasesCopy.countedRepeats(rows),
  );
}

interface Props {
  place: number;
  purchase: ShownPurchase;
}

function Note({ place, purchase }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  return (
    <Tappable
      testID={useTopCard().place === place ? 'card-note' : undefined}
      accessibilityHint={copy.noteHint}
      onPress={() => dispatch(showSheet({ kind: 'note', purchase }))}
      style={styles.note}
    >
      <Icon name="StickyNote" size={16} />
      <Text
        variant="caption"
        numberOfLines={2}
        maxFontSizeMultiplier={TEXT_STEPS.label.cap}
        style={styles.noteText}
      >
        {purchase.note}
      </Text>
    </Tappable>
  );
}

/** What may bring the purchase back to mind. */
function Facts({ purchase }: Pick<Props, 'purchase'>): ReactElement | null {
  const styles = useStyles();
  const store = useAppStore();
  const today = useAppSelector(selectToday);
  // Worked out as the card is dealt: no rating changes them.
  const facts = useMemo(
    () => factTexts(selectCardFacts(store.getState(), purchase), purchase.date, today),
    [store, purchase, today],
  );
  if (facts.length === 0 && !purchase.refundedOn) return null;
  return (
    <Row wrap gap={4} style={styles.facts}>
      {purchase.refundedOn && <Badge tone="accent" label={copy.refunded} />}
      {facts.map((fact) => (
        <Badge key={fact} label={fact} />
      ))}
    </Row>
  );
}

export const PurchaseFace = memo(function PurchaseFace({ place, purchase }: Props): ReactElement {
  const { id, merchant, category, date, time, note, bankText } = purchase;
  const styles = useStyles();
  const isShort = useIsShort();
  const today = useAppSelector(selectToday);
  const account = useAppSelector((state) => selectAccountName(state, purchase.accountId));
  const asks = useAppSelector((state) =>
    Boolean(selectPossibleTwin(state, id) ?? selectUncountedRepeats(state, id)),
  );
  const footer = (Boolean(note) || asks) && (
    <>
      {Boolean(note) && <Note place={place} purchase={purchase} />}
      <Repeats purchase={purchase} />
      <SamePurchase purchase={purchase} onlyAsks />
    </>
  );
  const corner = (
    <RoundButton icon="Store" label={copy.aboutMerchant} onPress={() => openMerchant(id)} />
  );
  const small = isShort ? 'label' : 'control';
  const origin = (
    <CardText variant={small} color="textMuted" style={styles.shrinks}>
      {originText(purchase, account)}
    </CardText>
  );
  return (
    <CardFront place={place} isRateable {...{ corner, footer }}>
      {isShort ? (
        <Row gap={6} style={styles.besideCorner}>
          <CategoryTile category={category} size={28} />
          {origin}
        </Row>
      ) : (
        <CategoryTile category={category} size={64} />
      )}
      <CardText variant={nameVariant(merchant, isShort)} style={!isShort && styles.apart}>
        {merchant}
      </CardText>
      <CardText variant={isShort ? 'figure' : 'hero'}>{priceText(purchase)}</CardText>
      <CardText variant={small}>
        {dotted(purchase.dateKind && copy.posted, whenText(date, time, today))}
      </CardText>
      {!isShort && origin}
      <Facts purchase={purchase} />
      {Boolean(bankText) && bankText !== merchant && (
        <CardText variant="caption" color="textMuted" style={!isShort && styles.apart}>
          {bankText}
        </CardText>
      )}
    </CardFront>
  );
});

const useStyles = themed((colors) => ({
  apart: { marginTop: SPACE.tight },
  besideCorner: {
    minHeight: TOUCH_TARGET - 4,
    maxWidth: '100%',
    paddingHorizontal: TOUCH_TARGET - 4,
  },
  shrinks: { flexShrink: 1 },
  facts: { justifyContent: 'center', maxWidth: '100%', marginTop: 4 },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.gap,
    paddingVertical: 6,
    borderRadius: SPACE.gap,
    backgroundColor: colors.page,
  },
  noteText: { flex: 1 },
}));

import { useMemo, type ReactElement } from 'react';
import { NewFindings } from '@/components/shared/NewFindings';
import { ReminderOffer } from '@/components/shared/ReminderOffer';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { IconTile } from '@/components/ui/Marks';
import { Text } from '@/components/ui/Text';
import { reviewCopy as copy } from '@/constants/copy/review';
import { SPACE } from '@/constants/theme';
import { CARDS_PER_ROUND, stepsOfRound, type TipSlot } from '@/rules/visit';
import { summarize } from '@/rules/visitSummary';
import { useAppSelector } from '@/store/hooks';
import { selectPile, selectTipAt, selectToRateCount, selectVisit } from '@/store/selectors/review';
import type { Tip } from '@/types/content';
import { themed } from '@/utils/theme';
import { CardFront, CardText, useTopCard } from './CardFront';
import { Tally } from './Tally';
import { useIsShort } from './useIsShort';

function PlainTip({ place, tip }: { place: number; tip: Tip }): ReactElement {
  const styles = useStyles();
  const isShort = useIsShort();
  return (
    <CardFront place={place} isRateable={false}>
      <IconTile icon="Lightbulb" tone="accent" size={isShort ? 40 : 56} />
      <CardText variant="label" color="accent" style={!isShort && styles.apart}>
        {copy.tip}
      </CardText>
      <CardText variant="subtitle">{tip.title}</CardText>
      <CardText color="textMuted">{tip.body}</CardText>
    </CardFront>
  );
}

function RoundSummary({
  place,
  round,
  tip,
}: {
  place: number;
  round: number;
  tip: Tip;
}): ReactElement {
  const styles = useStyles();
  const steps = useAppSelector((state) => selectVisit(state).steps);
  const pile = useAppSelector(selectPile);
  const summary = useMemo(() => summarize(stepsOfRound(steps, round), pile), [steps, round, pile]);
  const footer = (
    <>
      <NewFindings purchaseIds={summary.ratedIds} />
      <ReminderOffer />
      <Column gap={2} accessible style={styles.advice}>
        <Row gap={6}>
          <Icon name="Lightbulb" color="accent" size={18} />
          <Text variant="strong">{tip.title}</Text>
        </Row>
        <Text variant="caption" color="textMuted">
          {tip.body}
        </Text>
      </Column>
    </>
  );
  return (
    <CardFront place={place} isRateable={false} footer={footer}>
      <CardText variant={useIsShort() ? 'subtitle' : 'title'}>{copy.roundDone}</CardText>
      <CardText variant="caption" color="textMuted" style={styles.aboveTally}>
        {copy.leftToRate(useAppSelector(selectToRateCount))}
      </CardText>
      <Tally {...summary} />
    </CardFront>
  );
}

export function TipFace({ place, slot }: { place: number; slot: TipSlot }): ReactElement {
  const tip = useAppSelector((state) => selectTipAt(state, slot));
  const top = useTopCard();
  if (slot.after < CARDS_PER_ROUND) return <PlainTip place={place} tip={tip} />;
  // Until the last card and its sheet are answered, there is no round to sum up.
  if (place > top.place || top.isAsking) return <CardFront place={place} isRateable={false} />;
  return <RoundSummary place={place} round={slot.round} tip={tip} />;
}

const useStyles = themed((colors) => ({
  apart: { marginTop: SPACE.tight },
  aboveTally: { marginBottom: 6 },
  advice: {
    paddingTop: SPACE.gap,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));

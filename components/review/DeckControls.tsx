import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Repeats } from '@/components/purchase/Repeats';
import { VERDICT_LOOKS, VERDICTS } from '@/components/purchase/verdicts';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { common, RATING_NAMES } from '@/constants/copy/common';
import { reviewCopy as copy } from '@/constants/copy/review';
import { CORNERS, SPACE } from '@/constants/theme';
import { LESSONS } from '@/data/lessons';
import type { Outcome } from '@/rules/visit';
import { useAppSelector } from '@/store/hooks';
import { selectPurchase } from '@/store/selectors/purchases';
import type { Tip } from '@/types/content';
import { openLesson } from '@/utils/navigation';
import { themed, useColors } from '@/utils/theme';

interface ButtonsProps {
  /** On the first visit, each button has its gesture under it. */
  explains: boolean;
  onPress: (outcome: Outcome) => void;
  onEdit: () => void;
}

/** The same for every purchase, so turning a card leaves them alone. */
const PurchaseButtons = memo(function PurchaseButtons({
  explains,
  onPress,
  onEdit,
}: ButtonsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <>
      <Row style={styles.centered}>
        <Button kind="plain" icon="Pencil" label={common.edit} onPress={onEdit} />
        <Button kind="plain" icon="Clock" label={copy.later} onPress={() => onPress('later')} />
      </Row>
      <Row style={styles.even}>
        {VERDICTS.map((verdict) => {
          const { icon, tone, tint } = VERDICT_LOOKS[verdict];
          return (
            <Tappable
              key={verdict}
              aria-label={RATING_NAMES[verdict]}
              onPress={() => onPress(verdict)}
              style={[styles.verdict, { backgroundColor: colors[tint] }]}
            >
              <Icon name={icon} color={tone} size={22} />
              <Text variant="control" color={tone} centered>
                {RATING_NAMES[verdict]}
              </Text>
            </Tappable>
          );
        })}
      </Row>
      {explains && (
        <Row>
          {VERDICTS.map((verdict) => (
            <Column key={verdict} grow>
              <Text variant="tiny" color="textMuted" centered>
                {copy.gestures[verdict]}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </>
  );
});

function TipButtons({ tip, onNext }: { tip: Tip; onNext: () => void }): ReactElement {
  const lesson = LESSONS.find((candidate) => candidate.id === tip.lessonId);
  return (
    <>
      <Button
        kind="plain"
        label={lesson ? common.readLesson(lesson.title) : common.startPause}
        onPress={() => (lesson ? openLesson(lesson.id) : router.navigate('/pause'))}
      />
      <Button label={copy.tipNext} onPress={onNext} />
    </>
  );
}

export interface ControlsProps extends ButtonsProps {
  purchaseId: string;
  tip: Tip | undefined;
  onPassTip: () => void;
}

export const DeckControls = memo(function DeckControls({
  purchaseId,
  tip,
  onPassTip,
  ...buttons
}: ControlsProps): ReactElement {
  const purchase = useAppSelector((state) => selectPurchase(state, purchaseId));
  return (
    <Column gap={SPACE.tight} style={useStyles().controls}>
      {tip ? (
        <TipButtons tip={tip} onNext={onPassTip} />
      ) : (
        <>
          {purchase && <Repeats purchase={purchase} />}
          <PurchaseButtons {...buttons} />
        </>
      )}
    </Column>
  );
});

const useStyles = themed((colors) => ({
  // As tall for a tip as for a purchase, so the cards keep their size.
  controls: { minHeight: 136, justifyContent: 'flex-end', paddingBottom: SPACE.inCard },
  centered: { justifyContent: 'center' },
  even: { alignItems: 'stretch' },
  verdict: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.tight,
    borderRadius: CORNERS.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));

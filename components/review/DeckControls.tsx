import { memo, type ReactElement, type ReactNode } from 'react';
import { LessonOrPause } from '@/components/shared/LessonOrPause';
import { Repeats } from '@/components/shared/Repeats';
import { VERDICT_LOOKS, VERDICTS, type VerdictLook } from '@/components/shared/verdicts';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { common, RATING_NAMES } from '@/constants/copy/common';
import { reviewCopy as copy } from '@/constants/copy/review';
import { CORNERS, SPACE } from '@/constants/theme';
import type { Outcome } from '@/rules/visit';
import { useAppSelector } from '@/store/hooks';
import { selectPurchase } from '@/store/selectors/purchases';
import type { Tip } from '@/types/content';
import { themed, useColors } from '@/utils/theme';

interface ButtonsProps {
  /** On the first visit, each button has its gesture under it. */
  explains: boolean;
  onPress: (outcome: Outcome) => void;
  onEdit: () => void;
}

interface Choice extends VerdictLook {
  label: string;
  gesture: string;
  onPress: () => void;
}

interface RowsProps {
  choices: Choice[];
  explains: boolean;
  /** The lesser buttons, above the choices. */
  children: ReactNode;
}

/** A tip and a purchase have the same rows, so that the cards keep their size and place. */
function ButtonRows({ choices, explains, children }: RowsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <>
      <Row style={styles.centered}>{children}</Row>
      <Row style={styles.even}>
        {choices.map(({ label, icon, tone, tint, onPress }) => (
          <Tappable
            key={label}
            aria-label={label}
            onPress={onPress}
            style={[styles.choice, { backgroundColor: colors[tint] }]}
          >
            <Icon name={icon} color={tone} size={22} />
            <Text variant="control" color={tone} centered>
              {label}
            </Text>
          </Tappable>
        ))}
      </Row>
      {explains && (
        <Row>
          {choices.map(({ gesture }) => (
            <Text key={gesture} variant="tiny" color="textMuted" centered style={styles.gesture}>
              {gesture}
            </Text>
          ))}
        </Row>
      )}
    </>
  );
}

/** The same for every purchase, so turning a card leaves them alone. */
const PurchaseButtons = memo(function PurchaseButtons({
  explains,
  onPress,
  onEdit,
}: ButtonsProps): ReactElement {
  const choices = VERDICTS.map((verdict) => ({
    ...VERDICT_LOOKS[verdict],
    label: RATING_NAMES[verdict],
    gesture: copy.gestures[verdict],
    onPress: () => onPress(verdict),
  }));
  return (
    <ButtonRows choices={choices} explains={explains}>
      <Button kind="plain" icon="Pencil" label={common.edit} onPress={onEdit} />
      <Button kind="plain" icon="Clock" label={copy.later} onPress={() => onPress('later')} />
    </ButtonRows>
  );
});

interface TipProps {
  tip: Tip;
  explains: boolean;
  onNext: () => void;
}

function TipButtons({ tip: { lessonId }, explains, onNext }: TipProps): ReactElement {
  const next: Choice = {
    icon: 'ChevronRight',
    tone: 'accent',
    tint: 'accentTint',
    label: copy.tipNext,
    gesture: copy.gestures.tip,
    onPress: onNext,
  };
  return (
    <ButtonRows choices={[next]} explains={explains}>
      <LessonOrPause
        kind="plain"
        lessonId={lessonId}
        label={lessonId ? copy.tipLesson : common.startPause}
      />
    </ButtonRows>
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
        <TipButtons tip={tip} explains={buttons.explains} onNext={onPassTip} />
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
  controls: { paddingBottom: SPACE.inCard },
  centered: { justifyContent: 'center' },
  even: { alignItems: 'stretch' },
  gesture: { flex: 1 },
  choice: {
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

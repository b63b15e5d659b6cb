import { memo, type ReactElement, type ReactNode } from 'react';
import { LessonOrPause } from '@/components/shared/LessonOrPause';
import { VERDICT_LOOKS, VERDICTS, type VerdictLook } from '@/components/shared/verdicts';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { ClearOfToasts } from '@/components/ui/ToastKeeper';
import { common, RATING_NAMES } from '@/constants/copy/common';
import { reviewCopy as copy } from '@/constants/copy/review';
import { CORNERS, SPACE, TEXT_STEPS } from '@/constants/theme';
import { CARDS_PER_ROUND, type Outcome, type TipSlot } from '@/rules/visit';
import { useAppSelector } from '@/store/hooks';
import { selectTipAt } from '@/store/selectors/review';
import { goBack } from '@/utils/navigation';
import { themed, useColors } from '@/utils/theme';

interface Choice extends VerdictLook {
  label: string;
  onPress: () => void;
}

interface RowsProps {
  choices: Choice[];
  /** On the first visit, the gestures are named under the buttons. */
  gestures: string[] | false;
  /** The lesser buttons, above the choices. */
  children: ReactNode;
}

/** A tip and a purchase have the same rows, so that the cards keep their size and place. */
function ButtonRows({ choices, gestures, children }: RowsProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <ClearOfToasts style={styles.controls}>
      <Row wrap gap={0} style={styles.lesser}>
        {children}
      </Row>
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
      {gestures && (
        <Row>
          {gestures.map((gesture) => (
            <Text
              key={gesture}
              variant="caption"
              color="textMuted"
              centered
              maxFontSizeMultiplier={TEXT_STEPS.hero.cap}
              style={styles.gesture}
            >
              {gesture}
            </Text>
          ))}
        </Row>
      )}
    </ClearOfToasts>
  );
}

interface Props {
  explains: boolean;
  onAnswer: (answer: Outcome | 'muted') => void;
}

interface PurchaseProps extends Props {
  isMuted: boolean;
  onEdit: () => void;
  onUnmute: () => void;
}

/** The same for every purchase, so turning a card leaves them alone. */
export const PurchaseControls = memo(function PurchaseControls({
  explains,
  isMuted,
  onAnswer,
  onEdit,
  onUnmute,
}: PurchaseProps): ReactElement {
  const choices = VERDICTS.map((verdict) => ({
    ...VERDICT_LOOKS[verdict],
    label: RATING_NAMES[verdict],
    onPress: () => onAnswer(verdict),
  }));
  return (
    <ButtonRows choices={choices} gestures={explains && VERDICTS.map((it) => copy.gestures[it])}>
      <Button kind="plain" icon="Pencil" label={common.edit} onPress={onEdit} />
      <Button kind="plain" icon="Clock" label={copy.later} onPress={() => onAnswer('later')} />
      {isMuted ? (
        <Button
          kind="plain"
          icon="Bell"
          label={copy.unmuteShort}
          aria-label={copy.unmute}
          onPress={onUnmute}
        />
      ) : (
        <Button
          kind="plain"
          icon="BellOff"
          label={copy.muteShort}
          aria-label={copy.mute}
          onPress={() => onAnswer('muted')}
        />
      )}
    </ButtonRows>
  );
});

const STOP: Choice = { ...VERDICT_LOOKS.neutral, icon: 'Check', label: copy.stop, onPress: goBack };

export function TipControls({ slot, explains, onAnswer }: Props & { slot: TipSlot }): ReactElement {
  const { lessonId } = useAppSelector((state) => selectTipAt(state, slot));
  const goOn: Choice = {
    ...VERDICT_LOOKS.worth_it,
    icon: 'ChevronRight',
    label: copy.tipNext,
    onPress: () => onAnswer('later'),
  };
  return (
    <ButtonRows
      choices={slot.after === CARDS_PER_ROUND ? [STOP, goOn] : [goOn]}
      gestures={explains && [copy.gestures.tip]}
    >
      <LessonOrPause
        kind="plain"
        lessonId={lessonId}
        label={lessonId ? copy.tipLesson : common.startPause}
      />
    </ButtonRows>
  );
}

const useStyles = themed((colors) => ({
  controls: { gap: 6, paddingBottom: SPACE.gap },
  // It reaches into the gutters, so that three buttons fit a narrow phone.
  lesser: { justifyContent: 'center', marginHorizontal: -SPACE.gutter },
  even: { alignItems: 'stretch' },
  gesture: { flex: 1 },
  choice: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.tight,
    borderRadius: CORNERS.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
}));

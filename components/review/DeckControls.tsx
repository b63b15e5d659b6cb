import { memo, type ReactElement, type ReactNode } from 'react';
import { LessonOrPause } from '@/components/shared/LessonOrPause';
import { VERDICT_LOOKS, VERDICTS, type VerdictLook } from '@/components/shared/verdicts';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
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
import { useIsShort } from './useIsShort';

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
            <Text
              variant="control"
              color={tone}
              centered
              maxFontSizeMultiplier={TEXT_STEPS.title.cap}
            >
              {label}
            </Text>
          </Tappable>
        ))}
      </Row>
      {gestures && (
        <Row gap={0}>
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
  // Without their icons the three keep to one line with large text too, and leave the card its room.
  const isShort = useIsShort();
  const lesser = (icon: IconName) => ({ kind: 'plain', icon: isShort ? undefined : icon }) as const;
  return (
    <ButtonRows choices={choices} gestures={explains && VERDICTS.map((it) => copy.gestures[it])}>
      <Button {...lesser('Pencil')} label={common.edit} onPress={onEdit} />
      <Button {...lesser('Clock')} label={copy.later} onPress={() => onAnswer('later')} />
      {isMuted ? (
        <Button
          {...lesser('Bell')}
          label={copy.unmuteShort}
          aria-label={copy.unmute}
          onPress={onUnmute}
        />
      ) : (
        <Button
          {...lesser('BellOff')}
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
  lesser: { justifyContent: 'space-around' },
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

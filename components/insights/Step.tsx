import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { CATEGORY_NAMES } from '@/constants/copy/common';
import { stepsCopy as copy } from '@/constants/copy/findings';
import { challengesCopy } from '@/constants/copy/goals';
import { SPACE } from '@/constants/theme';
import { standingOf } from '@/rules/challenges';
import { localDay } from '@/rules/days';
import type { GoalTerms } from '@/rules/goals';
import type { SuggestedCap } from '@/rules/insights/cap';
import type { OfferedStep, TakenStep } from '@/rules/insights/steps';
import type { Tally } from '@/rules/insights/tally';
import type { Totals } from '@/rules/money';
import { addGoal } from '@/store/actions/goals';
import { startChallengeFor } from '@/store/actions/steps';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/records';
import { openEvidence } from '@/utils/evidenceAddress';
import { dateText } from '@/utils/format/dates';
import { dotted } from '@/utils/format/dotted';
import { priceText, roundPriceText } from '@/utils/format/prices';
import { openLesson } from '@/utils/navigation';
import { themed } from '@/utils/theme';
import { showToast } from '@/utils/toast';
import { Note } from './Note';
import { SideFigures } from './SideFigures';

type Take = (step: OfferedStep) => void;

function capTitle({ category, currency, target, period }: GoalTerms): string {
  const amount = roundPriceText({ amountMinor: target, currency: currency ?? '' });
  return copy.cap(CATEGORY_NAMES[category ?? 'other'], amount, period);
}

function titleOf(step: OfferedStep | TakenStep): string {
  if (step.type === 'cap') return capTitle('goal' in step ? step.goal : step.cap.terms);
  return step.type === 'lesson' ? step.lesson.title : step.template.title;
}

function capBasis({ terms: { currency }, basis, days }: SuggestedCap): string {
  const amount = (totals: Totals): string =>
    priceText({ amountMinor: totals[currency] ?? 0, currency });
  return copy.capBasis(amount(basis.spent), amount(basis.regretted), days);
}

interface WordsProps {
  overline: string;
  title: string;
  note: string;
  onPress?: () => void;
  /** The step's button. */
  children?: ReactNode;
}

function Words({ overline, title, note, onPress, children }: WordsProps): ReactElement {
  const Frame = onPress ? Tappable : View;
  return (
    <Row wrap>
      <Frame {...(onPress && { onPress })} style={useStyles().words}>
        <Text variant="overline" color="accent">
          {overline}
        </Text>
        <Text variant="strong">{title}</Text>
        <Note>{note}</Note>
      </Frame>
      {children}
    </Row>
  );
}

function offerWords(step: OfferedStep): Omit<WordsProps, 'title'> {
  if (step.type === 'cap') {
    const onPress = (): void => openEvidence(step.cap.basis.scope);
    return { overline: copy.tryCap, note: capBasis(step.cap), onPress };
  }
  if (step.type === 'lesson') {
    return { overline: copy.tryLesson(step.lesson.minutes), note: step.lesson.summary };
  }
  const { durationDays, description } = step.template;
  return { overline: copy.tryChallenge(durationDays), note: description };
}

function Offer({ step, take }: { step: OfferedStep; take: Take }): ReactElement {
  const title = titleOf(step);
  const action = copy.actions[step.type];
  return (
    <Words title={title} {...offerWords(step)}>
      <Button
        label={action}
        aria-label={copy.actionNamed(action, title)}
        onPress={() => take(step)}
      />
    </Words>
  );
}

function Progress({ step, take }: { step: TakenStep; take: Take }): ReactElement {
  const today = useAppSelector(selectToday);
  const title = titleOf(step);
  const status = step.type === 'challenge' ? standingOf(step.challenge, today).status : 'active';
  const takenOn = copy.takenOn[step.type](dateText(localDay(step.at), today));
  const ending = status !== 'active' && challengesCopy.statuses[status];
  return (
    <>
      <Words overline={copy.taken} title={title} note={dotted(takenOn, ending)} />
      <SideFigures sides={{ [copy.before]: step.before, [copy.since]: step.since }} />
      {step.since.rated > 0 && <Note>{copy.notCause}</Note>}
      {ending && step.type === 'challenge' && (
        <Button
          kind="secondary"
          label={copy.startAgain}
          aria-label={copy.actionNamed(copy.startAgain, title)}
          onPress={() => take(step)}
        />
      )}
    </>
  );
}

/** What to try about a finding, started in one tap. Once taken, the counts before and since. */
export function Step({
  tally,
  step,
}: {
  tally: Tally;
  step: OfferedStep | TakenStep;
}): ReactElement {
  const dispatch = useAppDispatch();
  const take: Take = (offered) => {
    if (offered.type === 'lesson') return openLesson(offered.lesson.id);
    if (offered.type === 'cap') dispatch(addGoal(offered.cap.terms));
    else dispatch(startChallengeFor(tally, offered.template));
    showToast(offered.type === 'cap' ? copy.capSet : copy.challengeStarted);
  };
  return (
    <Column testID={`step-${tally.kind}`} gap={SPACE.tight} style={useStyles().step}>
      {'since' in step ? <Progress step={step} take={take} /> : <Offer step={step} take={take} />}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  step: { marginTop: 4, paddingTop: SPACE.gap, borderTopWidth: 1, borderColor: colors.line },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
}));

import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { Question } from '@/components/ui/Question';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { common } from '@/constants/copy/common';
import { goalsCopy as copy } from '@/constants/copy/goals';
import { onboardingCopy } from '@/constants/copy/onboarding';
import { resultsLostTo } from '@/rules/goals';
import type { Goal } from '@/rules/records';
import { addGoal, editGoal } from '@/store/actions/goals';
import { deleteRecord } from '@/store/actions/write';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { UNDO_MS } from '@/store/queue';
import { selectGoal } from '@/store/selectors/goals';
import { selectToday } from '@/store/selectors/records';
import { showToast } from '@/utils/toast';
import { GoalFields, useGoalForm } from './GoalForm';
import { termsOf, type GoalValues } from './goalValues';

/** Edits the goal named in the address, or makes a new one at `/goal/new`. */
export function GoalEditor(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [goal] = useState(() => selectGoal(store.getState(), id));
  const [isGone, setIsGone] = useState(false);
  const [resultsAtStake, setResultsAtStake] = useState<number>();
  const form = useGoalForm(goal);
  const guard = useDiscardGuard(form.isDirty);
  if (!goal && id !== 'new')
    return (
      <Screen kind="modal">
        <Message icon="Target" title={copy.goneTitle} body={copy.goneBody} />
      </Screen>
    );

  const add = (values: GoalValues): void => guard.finish(() => dispatch(addGoal(termsOf(values))));
  const edit = (): void => guard.finish(() => dispatch(editGoal(id, termsOf(form.values))));
  const save = (values: GoalValues): void => {
    if (!goal) return add(values);
    // Terms left alone are not written, or they would undo a change that has synced in.
    if (!form.isDirty) return guard.finish();
    const current = selectGoal(store.getState(), id);
    if (!current) return setIsGone(true);
    const lost = resultsLostTo(termsOf(values), current, selectToday(store.getState()));
    if (lost === undefined) edit();
    else setResultsAtStake(lost);
  };
  const remove = (): void => {
    showToast(copy.deleted, {
      action: { label: common.undo, onPress: dispatch(deleteRecord('goal', id)) },
      lasts: UNDO_MS,
    });
  };
  return (
    <Screen
      kind="modal"
      title={goal ? copy.editTitle : copy.newTitle}
      action={<Button label={common.save} onPress={() => form.submit(save)} />}
      footer={
        isGone && (
          <Notice
            text={copy.goneNote}
            action={{ label: copy.saveAsNew, onPress: () => form.submit(add) }}
          />
        )
      }
    >
      <GoalFields form={form} />
      {goal && !isGone && (
        <>
          <Text variant="caption" color="textMuted">
            {copy.editNote}
          </Text>
          <Button kind="danger" label={copy.deleteGoal} onPress={() => guard.finish(remove)} />
        </>
      )}
      {resultsAtStake !== undefined && (
        <Question
          {...copy.restart}
          body={copy.restart.body(resultsAtStake)}
          keep={common.discard.keep}
          onConfirm={edit}
          onClosed={() => setResultsAtStake(undefined)}
        />
      )}
      {guard.question}
    </Screen>
  );
}

interface FirstGoalProps {
  step: string;
  /** The one saved before stepping back, which is then changed. */
  goal?: Goal;
  onBack?: () => void;
  onSaved?: () => void;
}

export function FirstGoal({ step, goal, onBack, onSaved }: FirstGoalProps): ReactElement {
  const dispatch = useAppDispatch();
  const form = useGoalForm(goal);
  const save = (values: GoalValues): void => {
    if (!goal) dispatch(addGoal(termsOf(values)));
    else if (form.isDirty) dispatch(editGoal(goal.id, termsOf(values)));
    onSaved?.();
  };
  return (
    <Screen
      kind="bare"
      title={onboardingCopy.goalTitle}
      overline={step}
      onBack={onBack}
      footer={<Button label={common.next} onPress={() => form.submit(save)} />}
    >
      <Text color="textMuted">{onboardingCopy.goalBody}</Text>
      <GoalFields form={form} />
    </Screen>
  );
}

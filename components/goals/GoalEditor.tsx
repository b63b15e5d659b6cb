import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { goalsCopy as copy } from '@/constants/copy/goals';
import { onboardingCopy } from '@/constants/copy/onboarding';
import { deleteRecord } from '@/store/actions/write';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { UNDO_MS } from '@/store/queue';
import { selectGoals } from '@/store/selectors/habits';
import { showToast } from '@/utils/toast';
import { GoalFields, useGoalForm } from './GoalForm';

/** Edits the goal named in the address, or makes a new one at `/goal/new`. */
export function GoalEditor(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [goal] = useState(() =>
    selectGoals(store.getState()).find((candidate) => candidate.id === id),
  );
  const { form, saveWith } = useGoalForm(goal);
  const guard = useDiscardGuard(form.dirty);
  if (!goal && id !== 'new')
    return (
      <Screen kind="modal">
        <Message icon="Target" title={copy.goneTitle} body={copy.goneBody} />
      </Screen>
    );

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
      action={<Button label={common.save} onPress={() => saveWith(guard.finish)} />}
    >
      <GoalFields form={form} />
      {goal && (
        <Text variant="caption" color="textMuted">
          {copy.editNote}
        </Text>
      )}
      {goal && (
        <Button kind="danger" label={copy.deleteGoal} onPress={() => guard.finish(remove)} />
      )}
      {guard.question}
    </Screen>
  );
}

/** Onboarding moves on by itself once a goal exists. */
export function FirstGoal({ step }: { step: string }): ReactElement {
  const { form, saveWith } = useGoalForm(undefined);
  return (
    <Screen
      kind="bare"
      title={onboardingCopy.goalTitle}
      overline={step}
      footer={<Button label={common.next} onPress={() => saveWith((save) => save())} />}
    >
      <Text color="textMuted">{onboardingCopy.goalBody}</Text>
      <GoalFields form={form} />
    </Screen>
  );
}

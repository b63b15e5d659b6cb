import { router } from 'expo-router';
import {
  Activity,
  useEffect,
  useState,
  type ComponentProps,
  type ComponentType,
  type ReactElement,
} from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { importCopy } from '@/constants/copy/imports';
import { onboardingCopy as copy } from '@/constants/copy/onboarding';
import type { Goal } from '@/rules/records';
import { changeSettings } from '@/store/actions/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectGoals } from '@/store/selectors/habits';
import { selectHasSettings, selectSettings } from '@/store/selectors/settings';
import { CategoriesStep } from './CategoriesStep';

const STEPS = 3;

interface Props extends Pick<ComponentProps<typeof CategoriesStep>, 'CurrencyRow'> {
  FirstGoal: ComponentType<{ step: string; goal?: Goal; onBack: () => void; onSaved: () => void }>;
  ImportFlow: ComponentType<{
    onFinished: (next: 'cards' | 'back') => void;
    children: (picker: ReactElement) => ReactElement;
  }>;
  Institutions: ComponentType<{ onLinked: () => void }>;
}

/** How far it has come follows from what is saved, so it resumes where it was left, on any device. */
export function Onboarding({
  CurrencyRow,
  FirstGoal,
  ImportFlow,
  Institutions,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const hasSettings = useAppSelector(selectHasSettings);
  const { currency, focusCategories } = useAppSelector(selectSettings);
  const [goal] = useAppSelector(selectGoals);
  const [visited, visit] = useState(STEPS);
  const step = Math.min(visited, hasSettings ? (goal ? 3 : 2) : 1);
  useEffect(() => {
    if (Platform.OS !== 'android' || step === 1) return undefined;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      visit(step - 1);
      return true;
    });
    return () => listening.remove();
  }, [step]);

  const label = copy.step(step, STEPS);
  if (step < STEPS) {
    return (
      <>
        {step === 1 && (
          <CategoriesStep step={label} CurrencyRow={CurrencyRow} onSaved={() => visit(2)} />
        )}
        {/* A typed goal outlasts a step back, unless the choices that it started from change. */}
        {hasSettings && (
          <Activity mode={step === 2 ? 'visible' : 'hidden'}>
            <FirstGoal
              key={`${currency} ${focusCategories[0]}`}
              step={copy.step(2, STEPS)}
              goal={goal}
              onBack={() => visit(1)}
              onSaved={() => visit(3)}
            />
          </Activity>
        )}
      </>
    );
  }

  /** Leads to Home, whatever address onboarding was shown at. */
  function finish(next?: 'cards' | 'back'): void {
    dispatch(changeSettings({ onboarded: true }));
    router.dismissTo('/');
    if (next === 'cards') router.navigate('/review');
  }
  return (
    <ImportFlow onFinished={finish}>
      {(picker) => (
        <Screen
          kind="bare"
          title={copy.spendingTitle}
          overline={label}
          onBack={() => visit(2)}
          footer={<Button kind="secondary" label={common.skip} onPress={() => finish()} />}
        >
          <Card title={importCopy.title}>
            <Text color="textMuted">{importCopy.howTo}</Text>
            {picker}
          </Card>
          <Card title={copy.link}>
            <Institutions onLinked={() => finish()} />
          </Card>
          <Text variant="caption" color="textMuted" centered>
            {copy.spendingBody}
          </Text>
        </Screen>
      )}
    </ImportFlow>
  );
}

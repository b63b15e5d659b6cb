import { useState, type ComponentType, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CATEGORY_LOOKS } from '@/constants/categories';
import { CATEGORY_NAMES, common } from '@/constants/copy/common';
import { onboardingCopy as copy } from '@/constants/copy/onboarding';
import { LIMITS } from '@/rules/limits';
import { beginSettings, changeSettings } from '@/store/actions/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectGoals } from '@/store/selectors/habits';
import { selectHasSettings } from '@/store/selectors/settings';
import { CATEGORIES, type Category } from '@/types/vocabulary';
import { deviceCurrency } from '@/utils/platform/locale';

const STEPS = 3;
const MOST = LIMITS.focusCategories;

interface Props {
  FirstGoal: ComponentType<{ step: string }>;
  Institutions: ComponentType<{ onLinked: () => void }>;
  CurrencyRow: ComponentType<{ currency: string; onChoose: (currency: string) => void }>;
}

function CategoriesStep({ CurrencyRow }: Pick<Props, 'CurrencyRow'>): ReactElement {
  const dispatch = useAppDispatch();
  const [chosen, setChosen] = useState<Category[]>([]);
  const [currency, setCurrency] = useState(deviceCurrency);
  const toggle = (category: Category): void =>
    setChosen(
      chosen.includes(category)
        ? chosen.filter((other) => other !== category)
        : [...chosen, category].slice(0, MOST),
    );
  return (
    <Screen
      kind="bare"
      title={copy.categoriesTitle}
      overline={copy.step(1, STEPS)}
      footer={
        <Button
          label={common.next}
          onPress={() => dispatch(beginSettings({ currency, focusCategories: chosen }))}
        />
      }
    >
      <Text color="textMuted">{copy.categoriesBody(MOST)}</Text>
      <Row wrap>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={CATEGORY_NAMES[category]}
            emoji={CATEGORY_LOOKS[category].emoji}
            isChosen={chosen.includes(category)}
            onPress={() => toggle(category)}
          />
        ))}
      </Row>
      {chosen.length === MOST && (
        <Text variant="caption" color="textMuted" role="status">
          {copy.categoriesFull(MOST)}
        </Text>
      )}
      <Card>
        <CurrencyRow currency={currency} onChoose={setCurrency} />
      </Card>
    </Screen>
  );
}

/** The step follows from what is saved, so it resumes where it was left, on any device. */
export function Onboarding({ FirstGoal, Institutions, CurrencyRow }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const hasSettings = useAppSelector(selectHasSettings);
  const hasGoal = useAppSelector(selectGoals).length > 0;
  if (!hasSettings) return <CategoriesStep CurrencyRow={CurrencyRow} />;
  if (!hasGoal) return <FirstGoal step={copy.step(2, STEPS)} />;
  const finish = (): void => dispatch(changeSettings({ onboarded: true }));
  return (
    <Screen
      kind="bare"
      title={copy.linkTitle}
      overline={copy.step(STEPS, STEPS)}
      footer={<Button kind="secondary" label={common.skip} onPress={finish} />}
    >
      <Text color="textMuted">{copy.linkBody}</Text>
      <Card>
        <Institutions onLinked={finish} />
      </Card>
    </Screen>
  );
}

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
import { beginSettings } from '@/store/actions/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHasSettings, selectSettings } from '@/store/selectors/settings';
import { CATEGORIES, type Category } from '@/types/vocabulary';
import { deviceCurrency } from '@/utils/platform/locale';

const MOST = LIMITS.focusCategories;

interface Props {
  step: string;
  CurrencyRow: ComponentType<{ currency: string; onChoose: (currency: string) => void }>;
  onSaved: () => void;
}

export function CategoriesStep({ step, CurrencyRow, onSaved }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) =>
    selectHasSettings(state) ? selectSettings(state) : null,
  );
  const [chosen, setChosen] = useState<Category[]>(saved?.focusCategories ?? []);
  const [currency, setCurrency] = useState(saved?.currency ?? deviceCurrency);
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
      overline={step}
      footer={
        <Button
          label={common.next}
          onPress={() => {
            dispatch(beginSettings({ currency, focusCategories: chosen }));
            onSaved();
          }}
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

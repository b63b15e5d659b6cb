import { useMemo, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { merchantCopy as copy } from '@/constants/copy/merchants';
import { summaryOf } from '@/rules/insights/scope';
import type { Purchase } from '@/rules/records';
import { useAppSelector } from '@/store/hooks';
import { selectCurrency } from '@/store/selectors/settings';
import { dotted } from '@/utils/format/dotted';
import { totalsText } from '@/utils/format/prices';

export function MerchantFigures({ purchases }: { purchases: readonly Purchase[] }): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const { spent, rated, worthIt, regrets, unrated } = useMemo(
    () => summaryOf(purchases),
    [purchases],
  );
  const neutral = rated - worthIt - regrets;
  return (
    <Card testID="merchant-figures">
      <Text variant="figure">{totalsText(spent, currency)}</Text>
      <Text variant="strong">{copy.count(purchases.length)}</Text>
      <Text variant="caption" color="textMuted">
        {dotted(
          worthIt > 0 && copy.worthIt(worthIt),
          neutral > 0 && copy.neutral(neutral),
          regrets > 0 && copy.regrets(regrets),
          unrated > 0 && copy.unrated(unrated),
        )}
      </Text>
    </Card>
  );
}

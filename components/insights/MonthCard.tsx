import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Stat } from '@/components/ui/Marks';
import { Text } from '@/components/ui/Text';
import { insightsCopy as copy } from '@/constants/copy/insights';
import { regretPercent, type Tally } from '@/rules/insights/tally';
import { monthName } from '@/utils/format/dates';
import { totalsText } from '@/utils/format/prices';
import { ColumnChart } from './Charts';
import { opener, percentText, rateReading } from './facetText';

export function MonthCard({
  months,
  currency,
}: {
  months: Tally[];
  currency: string;
}): ReactElement {
  const [last, current] = months.slice(-2) as [Tally, Tally];
  return (
    <Card title={copy.monthTitle}>
      <Row gap={12} wrap>
        <Text testID="regret-rate" variant="hero">
          {percentText(current)}
        </Text>
        <Column grow>
          <Text color="textMuted">
            {current.rated > 0 ? copy.monthCounts(current) : copy.monthEmpty}
          </Text>
        </Column>
      </Row>
      <Row>
        <Stat label={copy.regretted} value={totalsText(current.regretted, currency)} />
        <Stat label={copy.lastMonth} value={percentText(last)} />
      </Row>
    </Card>
  );
}

export function TrendCard({ months }: { months: Tally[] }): ReactElement {
  const bars = months.map((month) => ({
    key: month.value,
    label: monthName(month.value).slice(0, 3),
    figure: percentText(month),
    reading: rateReading(month),
    size: regretPercent(month) ?? 0,
    isMarked: false,
    onPress: opener(month, 'all'),
  }));
  return (
    <Card title={copy.trend}>
      <ColumnChart bars={bars} />
      <Text variant="caption" color="textMuted">
        {copy.trendNote}
      </Text>
    </Card>
  );
}

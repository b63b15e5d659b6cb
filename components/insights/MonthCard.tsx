import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { percentText } from '@/components/shared/findingText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { insightsCopy as copy } from '@/constants/copy/insights';
import { SPACE } from '@/constants/theme';
import { tallyOfMonth } from '@/rules/insights/tally';
import { useAppSelector } from '@/store/hooks';
import { selectAllTime, selectTrend } from '@/store/selectors/insights';
import { selectToday } from '@/store/selectors/records';
import { selectCurrency } from '@/store/selectors/settings';
import { openEvidence } from '@/utils/evidenceAddress';
import { totalsText } from '@/utils/format/prices';
import { Note } from './Note';
import { SideFigures } from './SideFigures';

function Trend(): ReactElement {
  const { earlier, recent, change } = useAppSelector(selectTrend);
  const hasMoved = typeof change === 'number' && change !== 0;
  const tone = hasMoved && change < 0 ? 'accent' : 'textMuted';
  return (
    <Column testID="trend" gap={SPACE.tight}>
      <SideFigures sides={{ [copy.earlierWeeks]: earlier, [copy.recentWeeks]: recent }} />
      {hasMoved ? (
        <Row gap={6}>
          <View>
            <Icon name={change < 0 ? 'TrendingDown' : 'TrendingUp'} color={tone} size={16} />
          </View>
          <Text variant="label" color={tone}>
            {copy.change(change)}
          </Text>
        </Row>
      ) : (
        <Note>{copy.change(change)}</Note>
      )}
    </Column>
  );
}

export function MonthCard({ showsTrend }: { showsTrend: boolean }): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const today = useAppSelector(selectToday);
  const month = tallyOfMonth(useAppSelector(selectAllTime), today.slice(0, 7));
  return (
    <Card title={copy.monthTitle}>
      <Tappable onPress={() => openEvidence({ facet: month })}>
        <Row wrap gap={SPACE.gap}>
          <Text testID="regret-rate" variant="hero">
            {percentText(month)}
          </Text>
          <Column gap={0} style={styles.counts}>
            <Text>{month.rated > 0 ? copy.monthCounts(month) : copy.monthEmpty}</Text>
            {month.rated > 0 && (
              <Note>{copy.amountRegretted(totalsText(month.regretted, currency))}</Note>
            )}
          </Column>
        </Row>
      </Tappable>
      {showsTrend && <Trend />}
    </Card>
  );
}

const styles = StyleSheet.create({ counts: { maxWidth: '100%' } });

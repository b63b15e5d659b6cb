import { memo, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { insightsCopy as copy } from '@/constants/copy/insights';
import { weekdaysFrom } from '@/rules/days';
import type { Period } from '@/rules/insights/facets';
import type { Pattern } from '@/rules/insights/patterns';
import { leaders, regretPercent, sumOf, type Figures, type Tally } from '@/rules/insights/tally';
import { dotted } from '@/utils/format/dotted';
import { totalsText } from '@/utils/format/prices';
import { firstWeekday } from '@/utils/platform/locale';
import { ColumnChart, RowChart, type ChartBar } from './Charts';
import { facetName, opener, percentText, rateReading } from './facetText';
import { TrendCard } from './MonthCard';

const RANKED = 5;

interface Props {
  figures: Figures;
  patterns: Pattern[];
  period: Period;
  currency: string;
}

function Note({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="textMuted">
      {children}
    </Text>
  );
}

/** The charts and rankings below the patterns. */
export const Breakdown = memo(function Breakdown({
  figures,
  patterns,
  period,
  currency,
}: Props): ReactElement {
  const { overall } = figures;
  const bar = (tally: Tally, size: number, figure: string, reading: string): ChartBar => {
    const isMarked = patterns.some(
      ({ kind, value }) => kind === tally.kind && value === tally.value,
    );
    return {
      key: tally.value,
      label: facetName(tally),
      size,
      figure,
      isMarked,
      reading: dotted(reading, isMarked && copy.pattern),
      onPress: opener(tally, period),
    };
  };
  const rateBar = (tally: Tally, figure: string): ChartBar =>
    bar(tally, regretPercent(tally) ?? 0, figure, rateReading(tally));

  const tagCard = (title: string, tag: string, tallies: Tally[]): ReactElement => {
    const bars = leaders(tallies, 'regrets', tallies.length).map((tally) =>
      bar(
        tally,
        tally.regrets,
        String(tally.regrets),
        `${facetName(tally)}: ${copy.regrets(tally.regrets)}`,
      ),
    );
    return (
      <Card title={title}>
        {bars.length > 0 && <RowChart bars={bars} />}
        <Note>
          {overall.regrets === 0
            ? copy.noRegrets
            : copy.tagCoverage(tag, sumOf(tallies).regrets, overall.regrets)}
        </Note>
      </Card>
    );
  };

  const ranking = (
    title: string,
    tallies: Tally[],
    by: 'regrets' | 'worthIt',
  ): ReactElement | false => {
    const ranked = leaders(tallies, by, RANKED);
    return (
      ranked.length > 0 && (
        <Card title={title}>
          {ranked.map((tally) => (
            <ListRow
              key={tally.value}
              label={facetName(tally)}
              value={copy.ofRated(tally[by], tally.rated)}
              onPress={() => opener(tally, period)?.()}
              note={
                by === 'regrets'
                  ? copy.amountRegretted(totalsText(tally.regretted, currency, ', '))
                  : undefined
              }
            />
          ))}
        </Card>
      )
    );
  };

  const weekdays = weekdaysFrom(firstWeekday()).map(
    (weekday) => figures.weekdays[weekday - 1] as Tally,
  );
  const windows = figures.windows.filter(({ rated }) => rated > 0);
  return (
    <>
      {tagCard(copy.triggers, 'trigger', figures.triggers)}
      {tagCard(copy.moods, 'mood', figures.moods)}
      <Card title={copy.weekdays}>
        <ColumnChart
          bars={weekdays.map((tally) => ({
            ...rateBar(tally, percentText(tally)),
            label: facetName(tally).slice(0, 3),
          }))}
        />
        <Note>{copy.weekdayCoverage(overall.rated)}</Note>
      </Card>
      <Card title={copy.windows}>
        {windows.length > 0 && (
          <RowChart
            bars={windows.map((tally) =>
              rateBar(tally, dotted(copy.ofRated(tally.regrets, tally.rated), percentText(tally))),
            )}
          />
        )}
        <Note>{copy.timeCoverage(sumOf(windows).rated, overall.rated)}</Note>
      </Card>
      {ranking(copy.categories, figures.categories, 'regrets')}
      {ranking(copy.merchants, figures.merchants, 'regrets')}
      {ranking(copy.worthIt, figures.merchants, 'worthIt')}
      <TrendCard months={figures.months} />
    </>
  );
});

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card, SectionTitle } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/Marks';
import { Screen } from '@/components/ui/Screen';
import { Switcher } from '@/components/ui/Switcher';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { findingsCopy } from '@/constants/copy/findings';
import { insightsCopy as copy } from '@/constants/copy/insights';
import { PERIODS, type Period } from '@/rules/insights/facets';
import { RATINGS_TO_UNLOCK } from '@/rules/insights/tally';
import { useAppSelector } from '@/store/hooks';
import { selectSaved } from '@/store/selectors/habits';
import { selectAllTime } from '@/store/selectors/insights';
import { selectDemoCount } from '@/store/selectors/purchases';
import { selectToRateCount } from '@/store/selectors/review';
import { selectCurrency } from '@/store/selectors/settings';
import { dotted } from '@/utils/format/dotted';
import { totalsText } from '@/utils/format/prices';
import { useAfterPaint } from '@/utils/useAfterPaint';
import { Breakdown } from './Breakdown';
import { Findings, StepsBeyond } from './Findings';
import { GladCard } from './GladCard';
import { MonthCard } from './MonthCard';
import { MoreBreakdown } from './MoreBreakdown';
import { TagRegrets } from './TagRegrets';
import { usePeriodFigures } from './usePeriodFigures';

function Locked({ rated }: { rated: number }): ReactElement {
  const unrated = useAppSelector(selectToRateCount);
  const progress = copy.lockedProgress(rated, RATINGS_TO_UNLOCK);
  return (
    <Card>
      <Text variant="subtitle">{common.unlock(RATINGS_TO_UNLOCK - rated)}</Text>
      <ProgressBar label={progress} share={rated / RATINGS_TO_UNLOCK} />
      <Text color="textMuted">{`${progress}. ${copy.lockedBody}`}</Text>
      {unrated > 0 ? (
        <Button label={copy.rateNow(unrated)} onPress={() => router.navigate('/review')} />
      ) : (
        <Button label={common.addPurchase} onPress={() => router.navigate('/purchases/new')} />
      )}
    </Card>
  );
}

function SavedAndSubscriptions(): ReactElement {
  const currency = useAppSelector(selectCurrency);
  const saved = useAppSelector(selectSaved);
  return (
    <>
      <Card title={copy.saved}>
        <Text testID="saved-total" variant="figure" color="accent">
          {totalsText(saved, currency)}
        </Text>
        <Text variant="caption" color="textMuted">
          {copy.savedNote}
        </Text>
      </Card>
      <Card>
        <ListRow
          label={copy.subscriptions}
          note={copy.subscriptionsNote}
          onPress={() => router.navigate('/subscriptions')}
        />
      </Card>
    </>
  );
}

function BelowFindings({ period }: { period: Period }): ReactElement {
  const figures = usePeriodFigures(period);
  return (
    <>
      <StepsBeyond period={period} />
      <GladCard {...figures} />
      <SectionTitle>{dotted(copy.charts, copy.periods[period])}</SectionTitle>
      <TagRegrets count={figures.tallies.untagged} period={period} />
      <Breakdown {...figures} />
      <MoreBreakdown {...figures} />
      <SavedAndSubscriptions />
    </>
  );
}

/** Drawn from the top down over three frames, since the charts take longest and are out of sight. */
function Unlocked(): ReactElement {
  const [period, setPeriod] = useState<Period>('all');
  const showsFindings = useAfterPaint(true, false);
  const showsCharts = useAfterPaint(showsFindings, false);
  return (
    <>
      <MonthCard showsTrend={showsFindings} />
      {showsFindings && (
        <>
          <SectionTitle>{findingsCopy.title}</SectionTitle>
          <Switcher
            label={copy.period}
            values={PERIODS}
            names={copy.periods}
            chosen={period}
            onChoose={setPeriod}
          />
          <Findings period={period} />
        </>
      )}
      {showsCharts && <BelowFindings period={period} />}
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const rated = useAppSelector((state) => selectAllTime(state).overall.rated);
  const hasDemo = useAppSelector(selectDemoCount) > 0;
  return (
    <Screen
      kind="tab"
      title={common.tabs.insights}
      overline={hasDemo ? copy.includesDemo : undefined}
    >
      {rated < RATINGS_TO_UNLOCK ? (
        <>
          <Locked rated={rated} />
          <SavedAndSubscriptions />
        </>
      ) : (
        <Unlocked />
      )}
    </Screen>
  );
}

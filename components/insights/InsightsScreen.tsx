import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/Marks';
import { Screen } from '@/components/ui/Screen';
import { Switcher } from '@/components/ui/Switcher';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { insightsCopy as copy } from '@/constants/copy/insights';
import { PERIODS, type Period } from '@/rules/insights/facets';
import { RATINGS_TO_UNLOCK } from '@/rules/insights/tally';
import { useAppSelector } from '@/store/hooks';
import { selectSaved } from '@/store/selectors/habits';
import { selectFigures, selectPatterns } from '@/store/selectors/insights';
import { selectDemoCount, selectRatedCount, selectUnratedCount } from '@/store/selectors/purchases';
import { selectCurrency } from '@/store/selectors/settings';
import { totalsText } from '@/utils/format/prices';
import { useAfterPaint } from '@/utils/useAfterPaint';
import { Breakdown } from './Breakdown';
import { MonthCard } from './MonthCard';
import { Patterns } from './Patterns';
import { TagRegrets } from './TagRegrets';

function Locked({ rated }: { rated: number }): ReactElement {
  const unrated = useAppSelector(selectUnratedCount);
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

function SavedAndSubscriptions({ currency }: { currency: string }): ReactElement {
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
          icon="Repeat"
          label={copy.subscriptions}
          note={copy.subscriptionsNote}
          onPress={() => router.navigate('/subscriptions')}
        />
      </Card>
    </>
  );
}

function Unlocked({ currency }: { currency: string }): ReactElement {
  const [period, setPeriod] = useState<Period>('all');
  const figures = useAppSelector((state) => selectFigures(state, period));
  const patterns = useAppSelector((state) => selectPatterns(state, period));
  const hasPainted = useAfterPaint(true, false);
  return (
    <>
      <MonthCard months={figures.months} currency={currency} />
      {hasPainted && (
        <>
          <Switcher
            label={copy.period}
            values={PERIODS}
            names={copy.periods}
            chosen={period}
            onChoose={setPeriod}
          />
          <Patterns
            patterns={patterns}
            overall={figures.overall}
            period={period}
            currency={currency}
          />
          <TagRegrets count={figures.untagged} period={period} />
          <Breakdown figures={figures} patterns={patterns} period={period} currency={currency} />
          <SavedAndSubscriptions currency={currency} />
        </>
      )}
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const rated = useAppSelector(selectRatedCount);
  const currency = useAppSelector(selectCurrency);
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
          <SavedAndSubscriptions currency={currency} />
        </>
      ) : (
        <Unlocked currency={currency} />
      )}
    </Screen>
  );
}

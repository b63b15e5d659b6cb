import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { VERDICT_LOOKS, VERDICTS } from '@/components/shared/verdicts';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { IconTile, Stat } from '@/components/ui/Marks';
import { Text } from '@/components/ui/Text';
import { common, RATING_NAMES } from '@/constants/copy/common';
import { reviewCopy as copy } from '@/constants/copy/review';
import { SPACE } from '@/constants/theme';
import { RATINGS_TO_UNLOCK } from '@/rules/insights/tally';
import { summarizeVisit, type Visit } from '@/rules/visit';
import { useAppSelector } from '@/store/hooks';
import { selectStreak } from '@/store/selectors/streak';
import { selectRatedCount } from '@/store/selectors/purchases';
import { selectCurrency } from '@/store/selectors/settings';
import { totalsText } from '@/utils/format/prices';
import { goBack } from '@/utils/navigation';

export function CaughtUp({
  visit,
  onTakeUpLater,
}: {
  visit: Visit;
  onTakeUpLater: () => void;
}): ReactElement {
  const { counts, rated, regretted } = summarizeVisit(visit);
  const streak = useAppSelector(selectStreak);
  const currency = useAppSelector(selectCurrency);
  const toUnlock = RATINGS_TO_UNLOCK - useAppSelector(selectRatedCount);
  return (
    <Column grow style={styles.middle}>
      <Column gap={4} style={styles.words}>
        <IconTile icon="Check" tone="accent" size={56} />
        <Text variant="figure" role="heading" centered>
          {counts.later > 0 ? copy.doneForNowTitle : copy.doneTitle}
        </Text>
        <Text color="textMuted" centered>
          {rated > 0 ? copy.ratedBody(rated) : copy.nothingBody}
        </Text>
      </Column>
      {rated > 0 && (
        <>
          <Card>
            {VERDICTS.map((verdict) => (
              <Row key={verdict} gap={SPACE.gap} accessible>
                <IconTile {...VERDICT_LOOKS[verdict]} size={32} />
                <Text variant="strong" style={styles.name}>
                  {RATING_NAMES[verdict]}
                </Text>
                <Text variant="subtitle">{counts[verdict]}</Text>
              </Row>
            ))}
          </Card>
          <Card>
            <Row>
              <Stat label={copy.regretted} value={totalsText(regretted, currency)} />
              <Stat label={copy.streak} value={copy.days(streak.current)} />
            </Row>
          </Card>
        </>
      )}
      {counts.later > 0 && (
        <Button kind="secondary" label={copy.rateLater(counts.later)} onPress={onTakeUpLater} />
      )}
      {toUnlock > 0 ? (
        <>
          <Text
            variant="strong"
            centered
          >{`${common.unlock(toUnlock)} ${common.tabs.insights}`}</Text>
          <Button label={common.addPurchase} onPress={() => router.navigate('/purchases/new')} />
        </>
      ) : (
        <Button label={copy.seeInsights} onPress={() => router.dismissTo('/insights')} />
      )}
      <Button kind="plain" label={common.done} onPress={goBack} />
    </Column>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: 'center', flexBasis: 'auto' },
  name: { flex: 1 },
  words: { alignItems: 'center', marginBottom: 8 },
});

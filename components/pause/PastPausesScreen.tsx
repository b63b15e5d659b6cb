import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { PausedItem } from '@/components/shared/PausedItem';
import { openFilledPurchase } from '@/components/shared/pausePurchase';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { Switcher } from '@/components/ui/Switcher';
import { Text } from '@/components/ui/Text';
import { pauseCopy as copy } from '@/constants/copy/pause';
import { SPACE } from '@/constants/theme';
import { lapsedAt, outcomeAt, priceOf } from '@/rules/pauses';
import type { PauseSession } from '@/rules/records';
import { correctPause } from '@/store/actions/pauses';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectPastPauses } from '@/store/selectors/habits';
import { selectNow, selectToday } from '@/store/selectors/records';
import type { PauseOutcome } from '@/types/vocabulary';
import { momentText } from '@/utils/format/dates';
import { dotted } from '@/utils/format/dotted';

const ENDINGS = ['skipped', 'bought', 'abandoned'] as const;

function PastPause({ pause }: { pause: PauseSession }): ReactElement {
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const outcome = outcomeAt(pause, now);
  return (
    <Card testID="past-pause">
      <PausedItem pause={pause} />
      <Text variant="caption" color="textMuted">
        {dotted(
          momentText(pause.startedAt, today),
          outcome === 'waiting' && copy.outcomes.waiting,
          lapsedAt(pause, now) !== undefined && copy.lapsed,
        )}
      </Text>
      <Switcher<PauseOutcome>
        label={copy.outcome(pause.item)}
        values={ENDINGS}
        names={copy.outcomes}
        chosen={outcome}
        onChoose={(chosen) => chosen !== 'waiting' && dispatch(correctPause(pause.id, chosen))}
      />
      {outcome === 'bought' && (
        <Button
          kind="plain"
          icon="Plus"
          label={copy.addPurchase}
          onPress={() => openFilledPurchase(pause.item, priceOf(pause))}
        />
      )}
    </Card>
  );
}

export function PastPausesScreen(): ReactElement {
  return (
    <Screen kind="page" title={copy.past} isFixed>
      <FlatList
        data={useAppSelector(selectPastPauses)}
        initialNumToRender={6}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <Message icon="Pause" title={copy.noPastTitle} body={copy.noPastBody} />
        }
        renderItem={({ item }) => <PastPause pause={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.gap, paddingBottom: SPACE.gutter } });

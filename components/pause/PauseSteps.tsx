import { useState, type ReactElement } from 'react';
import { OwnRecord } from '@/components/shared/OwnRecord';
import { offerPurchase } from '@/components/shared/pausePurchase';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { pauseCopy as copy } from '@/constants/copy/pause';
import { minutesOfWork } from '@/rules/pauses';
import { notificationPermission } from '@/services/notificationPermission';
import { decidePause } from '@/store/actions/pauses';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHourlyPay, selectSettings } from '@/store/selectors/settings';
import { findEntity } from '@/store/tables';
import type { Money } from '@/types/values';
import { dotted } from '@/utils/format/dotted';
import { priceText } from '@/utils/format/prices';
import { goBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';
import { Breathing } from './Breathing';

export interface StartedPause {
  id: string;
  item: string;
  price: Money;
  at: number;
}

export function PauseSteps({ pause }: { pause: StartedPause }): ReactElement {
  const dispatch = useAppDispatch();
  const minutes = minutesOfWork(pause.price, useAppSelector(selectHourlyPay));
  const { pauseReminders } = useAppSelector(selectSettings);
  const link = useAppSelector(
    (state) => findEntity(state.saved.tables, 'pauseSession', pause.id)?.link ?? undefined,
  );
  const [hasBreathed, setHasBreathed] = useState(false);
  const [answers, setAnswers] = useState<string[]>([]);
  const work =
    minutes === null
      ? []
      : [{ ...copy.work, question: copy.work.question(copy.duration(minutes)) }];
  const prompt = [copy.need, ...work, copy.week][answers.length];

  const finish = async (outcome: 'skipped' | 'bought' | 'waiting'): Promise<void> => {
    dispatch(decidePause(pause.id, outcome));
    goBack();
    if (outcome === 'bought') return offerPurchase(pause.item, pause.price);
    if (outcome === 'skipped') return showToast(copy.skipped(priceText(pause.price)));
    const reminds =
      pauseReminders !== false && (await notificationPermission.request()) !== 'denied';
    showToast(reminds ? copy.waiting : copy.waitingQuietly);
  };

  return (
    <Screen kind="modal" title={copy.title}>
      <Text variant="strong" color="textMuted">
        {dotted(pause.item, priceText(pause.price))}
      </Text>
      {!hasBreathed && <Breathing since={pause.at} onDone={() => setHasBreathed(true)} />}
      {hasBreathed && (
        <Text variant="title" role="heading" aria-level={2} aria-live="polite">
          {prompt?.question ?? copy.choose}
        </Text>
      )}
      {hasBreathed && <Text color="textMuted">{prompt?.body ?? copy.youSaid(answers)}</Text>}
      {hasBreathed &&
        prompt?.answers.map((answer) => (
          <Button
            key={answer}
            kind="secondary"
            label={answer}
            onPress={() => setAnswers([...answers, answer])}
          />
        ))}
      {!prompt && (
        <>
          <Button label={common.skip} onPress={() => void finish('skipped')} />
          <Button kind="secondary" label={copy.wait} onPress={() => void finish('waiting')} />
          <Button kind="secondary" label={copy.buy} onPress={() => void finish('bought')} />
          <Text variant="caption" color="textMuted">
            {copy.waitNote}
          </Text>
        </>
      )}
      <OwnRecord item={pause.item} link={link} />
    </Screen>
  );
}

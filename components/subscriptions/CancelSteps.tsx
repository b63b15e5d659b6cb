import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RequestProblem } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { subscriptionsCopy as copy } from '@/constants/copy/subscriptions';
import { cancelPageOf, GENERIC_CANCEL_STEPS } from '@/data/cancelGuides';
import { useRequest } from '@/utils/useRequest';

export function CancelSteps({
  merchant,
  onCancelled,
  onClosed,
}: {
  merchant: string;
  onCancelled: () => void;
  onClosed: () => void;
}): ReactElement {
  const request = useRequest();
  const page = cancelPageOf(merchant);
  return (
    <Sheet
      title={copy.howTo(merchant)}
      onClosed={onClosed}
      action={(close) => <Button kind="plain" label={common.close} onPress={() => close()} />}
    >
      {(close) => (
        <>
          {GENERIC_CANCEL_STEPS.map((step, index) => (
            <Text key={step}>{`${index + 1}. ${step}`}</Text>
          ))}
          {page && (
            <Text variant="caption" color="textMuted" selectable>
              {page}
            </Text>
          )}
          {page && (
            <Button
              kind="secondary"
              label={copy.openPage}
              onPress={() => request.run(() => Linking.openURL(`https://${page}`))}
            />
          )}
          <RequestProblem request={request} />
          <Button label={copy.markCancelled} onPress={() => close(onCancelled)} />
        </>
      )}
    </Sheet>
  );
}

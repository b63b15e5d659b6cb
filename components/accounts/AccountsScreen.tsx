import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Badge } from '@/components/ui/Marks';
import { Message } from '@/components/ui/Message';
import { Notice, RequestProblem } from '@/components/ui/Notice';
import { Question } from '@/components/ui/Question';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { accountsCopy as copy } from '@/constants/copy/accounts';
import { common } from '@/constants/copy/common';
import type { Account } from '@/rules/records';
import {
  linkInstitution,
  refreshAccounts,
  removeDemoData,
  unlinkAccounts,
} from '@/store/actions/online';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDemoCount, selectLinkedAccounts } from '@/store/selectors/purchases';
import { selectToday } from '@/store/selectors/records';
import { momentText } from '@/utils/format/dates';
import { priceText } from '@/utils/format/prices';
import { useRequest } from '@/utils/useRequest';
import { Institutions } from './Institutions';

function InstitutionCard({
  first,
  accounts,
}: {
  first: Account;
  accounts: Account[];
}): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const request = useRequest();
  const [isAsking, setIsAsking] = useState(false);
  const ids = accounts.map(({ id }) => id);
  const hasExpired = accounts.some(({ status }) => status === 'needs_reauth');
  return (
    <Card title={first.institutionName}>
      {first.demo && (
        <Row>
          <Badge label={common.demo} />
        </Row>
      )}
      {accounts.map(({ id, accountName, balanceMinor, currency, lastSyncedAt }) => (
        <Column key={id} gap={0}>
          <Row spread wrap>
            <Text>{accountName}</Text>
            <Text variant="amount">{priceText({ amountMinor: balanceMinor, currency })}</Text>
          </Row>
          <Text variant="caption" color="textMuted">
            {copy.lastSynced(momentText(lastSyncedAt, today))}
          </Text>
        </Column>
      ))}
      {hasExpired && <Notice text={copy.expired} />}
      <RequestProblem request={request} />
      <Row wrap>
        <Button
          grow
          kind={hasExpired ? 'primary' : 'secondary'}
          label={hasExpired ? copy.reconnect : copy.refresh}
          isBusy={request.isBusy}
          onPress={() =>
            request.run(() =>
              dispatch(hasExpired ? linkInstitution(first.institutionId) : refreshAccounts(ids)),
            )
          }
        />
        <Button grow kind="secondary" label={copy.unlink} onPress={() => setIsAsking(true)} />
      </Row>
      {isAsking && (
        <Question
          title={copy.unlinkTitle(first.institutionName)}
          body={copy.unlinkBody}
          confirm={copy.unlink}
          onConfirm={() => request.run(() => dispatch(unlinkAccounts(ids)))}
          onClosed={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}

export function AccountsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const accounts = useAppSelector(selectLinkedAccounts);
  const demoCount = useAppSelector(selectDemoCount);
  const request = useRequest();
  const [sheet, setSheet] = useState<'link' | 'removeDemo'>();
  const closeSheet = (): void => setSheet(undefined);
  const institutions = new Map(accounts.map((account) => [account.institutionId, account]));
  return (
    <Screen kind="page" title={copy.title}>
      {accounts.length === 0 && (
        <Message icon="Landmark" title={copy.emptyTitle} body={copy.emptyBody} />
      )}
      {[...institutions].map(([id, first]) => (
        <InstitutionCard
          key={id}
          first={first}
          accounts={accounts.filter(({ institutionId }) => institutionId === id)}
        />
      ))}
      <Button icon="Plus" label={copy.linkNew} onPress={() => setSheet('link')} />
      {demoCount > 0 && (
        <Button
          kind="danger"
          label={copy.removeDemo}
          isBusy={request.isBusy}
          onPress={() => setSheet('removeDemo')}
        />
      )}
      <RequestProblem request={request} />
      {sheet === 'link' && (
        <Sheet
          title={copy.choose}
          onClosed={closeSheet}
          action={(close) => <Button kind="plain" label={common.close} onPress={() => close()} />}
        >
          {(close) => <Institutions onLinked={() => close()} />}
        </Sheet>
      )}
      {sheet === 'removeDemo' && (
        <Question
          title={copy.removeDemoTitle}
          body={copy.removeDemoBody(demoCount)}
          confirm={copy.remove}
          onConfirm={() => request.run(() => dispatch(removeDemoData()))}
          onClosed={closeSheet}
        />
      )}
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Badge } from '@/components/ui/Marks';
import { Notice, RequestProblem } from '@/components/ui/Notice';
import { Question } from '@/components/ui/Question';
import { Text } from '@/components/ui/Text';
import { accountsCopy as copy } from '@/constants/copy/accounts';
import { common } from '@/constants/copy/common';
import { DAY_MS } from '@/rules/days';
import type { Account } from '@/rules/records';
import { linkInstitution, refreshAccounts, unlinkAccounts } from '@/store/actions/online';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors/records';
import { momentText } from '@/utils/format/dates';
import { dotted } from '@/utils/format/dotted';
import { priceText } from '@/utils/format/prices';
import { useRequest } from '@/utils/useRequest';

const NEW_FOR_MS = 14 * DAY_MS;

function AccountLine({ account }: { account: Account }): ReactElement {
  const today = useAppSelector(selectToday);
  const { accountName, balanceMinor, currency, lastSyncedAt, openedAt, closedAt } = account;
  const isNew = openedAt && Date.parse(lastSyncedAt) - Date.parse(openedAt) < NEW_FOR_MS;
  return (
    <Column gap={0}>
      <Row spread wrap>
        <Text>{accountName}</Text>
        {closedAt ? (
          <Badge label={copy.closed} />
        ) : (
          <Text variant="amount">{priceText({ amountMinor: balanceMinor, currency })}</Text>
        )}
      </Row>
      <Text variant="caption" color="textMuted">
        {closedAt
          ? copy.closedNote
          : dotted(isNew && copy.opened, copy.lastSynced(momentText(lastSyncedAt, today)))}
      </Text>
    </Column>
  );
}

export function InstitutionCard({
  first,
  accounts,
}: {
  first: Account;
  accounts: Account[];
}): ReactElement {
  const dispatch = useAppDispatch();
  const refreshing = useRequest();
  const unlinking = useRequest();
  const [isAsking, setIsAsking] = useState(false);
  const ask = (): void => setIsAsking(true);
  const ids = accounts.map(({ id }) => id);
  const hasExpired = accounts.some(({ status }) => status === 'needs_reauth');
  return (
    <Card title={first.institutionName}>
      {first.demo && (
        <Row>
          <Badge label={common.demo} />
        </Row>
      )}
      {accounts.map((account) => (
        <AccountLine key={account.id} account={account} />
      ))}
      {hasExpired && <Notice text={copy.expired} />}
      <RequestProblem request={refreshing} />
      <RequestProblem request={unlinking} action={{ label: copy.unlinkAgain, onPress: ask }} />
      <Row wrap>
        <Button
          grow
          kind={hasExpired ? 'primary' : 'secondary'}
          label={hasExpired ? copy.reconnect : copy.refresh}
          isBusy={refreshing.isBusy}
          onPress={() =>
            refreshing.run(() =>
              dispatch(hasExpired ? linkInstitution(first.institutionId) : refreshAccounts(ids)),
            )
          }
        />
        <Button grow kind="secondary" label={copy.unlink} isBusy={unlinking.isBusy} onPress={ask} />
      </Row>
      {isAsking && (
        <Question
          title={copy.unlinkTitle(first.institutionName)}
          body={copy.unlinkBody}
          confirm={copy.unlink}
          onConfirm={() => unlinking.run(() => dispatch(unlinkAccounts(ids)))}
          onClosed={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
